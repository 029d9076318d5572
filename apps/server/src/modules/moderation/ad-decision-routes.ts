import type { FastifyRequest } from 'fastify';
import { route } from '../../platform/http/route';
import type { Routes } from '../../platform/module';
import { notFound } from '../../platform/problem';
import { adKind } from '../board/ads/ad-kind';
import { showToOwner } from '../board/ads/reading';
import { decide, type Verdict } from './verdicts';

export const adDecisionRoutes: Routes = (api, context) => {
  async function decideAd(
    { params: { id }, member }: FastifyRequest<{ Params: { id: string } }>,
    verdict: Verdict,
  ) {
    await decide(context, adKind, { ...verdict, id, moderatorId: member?.id ?? null });
    const ad = await context.db
      .selectFrom('ads')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('ad'));
    return showToOwner(context, ad);
  }

  route(api, 'POST /backoffice/ads/:id/approve', { access: 'moderator' }, (request) =>
    decideAd(request, { ...request.body, action: 'approve' }),
  );
  route(api, 'POST /backoffice/ads/:id/reject', { access: 'moderator' }, (request) =>
    decideAd(request, { ...request.body, action: 'reject' }),
  );
  route(api, 'POST /backoffice/ads/:id/take-down', { access: 'moderator' }, (request) =>
    decideAd(request, { ...request.body, action: 'take-down' }),
  );
};
