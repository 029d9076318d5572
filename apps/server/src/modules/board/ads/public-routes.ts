import { adCardSchema, ownAdSchema, publicAdSchema, sellerSchema } from '@city-guide/contract/board/views';
import { idParamsSchema as params, pageOf } from '@city-guide/contract/common/paging';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../../platform/module';
import { notFound } from '../../../platform/problem';
import { similarCards } from '../search/similar';
import { findAd, findPublicSeller } from './reading';
import { ownView, publicView, sellerView } from './views';

export const publicAdRoutes: Routes = (app, context) => {
  async function openAd(request: FastifyRequest<{ Params: { id: string } }>) {
    const found = await findAd(context.db, request.params.id, request.member?.id);
    if (!found) throw notFound('ad');
    return found;
  }

  app.get(
    '/ads/:id',
    {
      schema: {
        summary: 'An ad; its owner sees more',
        params,
        response: { 200: z.union([ownAdSchema, publicAdSchema]) },
      },
      serializerCompiler: () => JSON.stringify,
    },
    async (request) => {
      const { ad, seller } = await openAd(request);
      return (ad.ownerId === request.member?.id ? ownView : publicView)(context, ad, seller);
    },
  );

  app.get(
    '/ads/:id/similar',
    { schema: { summary: 'Up to 8 ads like this one', params, response: { 200: pageOf(adCardSchema) } } },
    async (request) => {
      const { ad } = await openAd(request);
      return { items: await similarCards(context, ad, request.member?.id), nextCursor: null };
    },
  );

  app.get(
    '/sellers/:id',
    { schema: { summary: "A seller's name and joining date", params, response: { 200: sellerSchema } } },
    async (request) => sellerView(await findPublicSeller(context.db, request.params.id, request.member?.id)),
  );
};
