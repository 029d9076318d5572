import type { FastifyRequest } from 'fastify';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import { similarCards } from '../search/index';
import { ownView, publicView } from '../views/ad-views';
import { findAd, findPublicSeller } from './reading';

export const publicAdRoutes: Routes = (api, context) => {
  async function openAd(request: FastifyRequest<{ Params: { id: string } }>) {
    const found = await findAd(context.db, request.params.id, request.member?.id);
    if (!found) throw notFound('ad');
    return found;
  }

  route(api, 'GET /ads/:id', async (request) => {
    const { ad, seller } = await openAd(request);
    return (ad.memberId === request.member?.id ? ownView : publicView)(context, ad, seller);
  });

  route(api, 'GET /ads/:id/similar', async (request) => {
    const { ad } = await openAd(request);
    return wholeList(await similarCards(context, ad, request.member?.id));
  });

  route(api, 'GET /sellers/:id', ({ params, member }) => findPublicSeller(context.db, params.id, member?.id));
};
