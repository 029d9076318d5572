import { adInputSchema } from '@city-guide/contract/board/ad-input';
import { ownAdSchema, ownAdsSummarySchema } from '@city-guide/contract/board/views';
import { cursorSchema, idParamsSchema as params, pageOf } from '@city-guide/contract/common/paging';
import type { FastifyContextConfig, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { zodValidator } from '../../../platform/http/errors';
import { changePosts } from '../../../platform/locks';
import type { Routes } from '../../../platform/module';
import type { AdRow } from '../../../schema/board';
import { memberOf } from '../../members/accounts/access';
import type { Change } from './ad-store';
import { changeAd } from './change-ad';
import { deleteAd, markSold, renewAd } from './lifecycle';
import { editAd, postAd, submitAd } from './posting';
import { readAdInput } from './read-input';
import { listOwnAds, loadSeller, summariseOwnAds } from './reading';
import { ownView } from './views';

const member: FastifyContextConfig = { access: 'member' };
const poster: FastifyContextConfig = { access: 'poster' };
const response = { 200: ownAdSchema };

const headers = z.looseObject({ 'idempotency-key': z.string().max(200).optional() });
const querystring = z.strictObject({
  group: z.enum(['current', 'drafts', 'ended']).optional(),
  cursor: cursorSchema,
});

/** An ad's rules depend on its subcategory, so the handlers read it. The route's schema only describes it. */
const allButBody: FastifySchemaCompiler<unknown> = (route) =>
  route.httpPart === 'body' ? () => true : zodValidator(route);

const MOVES = {
  submit: {
    act: submitAd,
    config: poster,
    summary: 'Send a draft, a rejected ad or an expired one for review',
  },
  renew: { act: renewAd, config: poster, summary: 'Renew an ad for 30 days' },
  sold: { act: markSold, config: member, summary: 'Mark an ad sold' },
};

export const ownerAdRoutes: Routes = (app, context) => {
  const body = adInputSchema({ city: context.settings.city, currentYear: context.clock.now().getFullYear() });
  const answer = async (ad: AdRow) => ownView(context, ad, await loadSeller(context.db, ad.ownerId));

  function changeOwn<Result>(
    request: FastifyRequest<{ Params: { id: string } }>,
    action: (change: Change, ad: AdRow) => Promise<Result>,
  ) {
    const { id } = memberOf(request);
    return changeAd(context, { adId: request.params.id, actorId: id, ownerId: id }, action);
  }

  app.post(
    '/ads',
    {
      config: poster,
      schema: { summary: 'Post an ad, or save a draft', headers, body, response: { 201: ownAdSchema } },
      validatorCompiler: allButBody,
    },
    async (request, reply) => {
      const { id } = memberOf(request);
      const input = readAdInput(context, request.body);
      const ad = await changePosts(context, (trx, now) =>
        postAd({ context, trx, now, actorId: id }, id, input, request.headers['idempotency-key']),
      );
      return reply.code(201).send(await answer(ad));
    },
  );

  app.put(
    '/ads/:id',
    {
      config: poster,
      schema: { summary: 'Edit an ad', params, body, response },
      validatorCompiler: allButBody,
    },
    async (request) =>
      answer(
        await changeOwn(request, (change, ad) => editAd(change, ad, readAdInput(context, request.body))),
      ),
  );

  for (const [move, { act, config, summary }] of Object.entries(MOVES)) {
    app.post(`/ads/:id/${move}`, { config, schema: { summary, params, response } }, async (request) =>
      answer(await changeOwn(request, act)),
    );
  }

  app.delete(
    '/ads/:id',
    { config: member, schema: { summary: 'Delete an ad and its photos', params } },
    async (request, reply) => {
      await changeOwn(request, deleteAd);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/ads',
    {
      config: member,
      schema: { summary: "The member's own ads", querystring, response: { 200: pageOf(ownAdSchema) } },
    },
    (request) => listOwnAds(context, memberOf(request).id, request.query),
  );

  app.get(
    '/me/ads/summary',
    {
      config: member,
      schema: { summary: 'Places used, and counts of own ads', response: { 200: ownAdsSummarySchema } },
    },
    (request) => summariseOwnAds(context, memberOf(request).id),
  );
};
