import { approvalSchema, rejectionSchema, takeDownSchema } from '@city-guide/contract/board/ad-input';
import { ownAdSchema } from '@city-guide/contract/board/views';
import { idParamsSchema as params } from '@city-guide/contract/common/paging';
import type { z } from 'zod';
import type { Routes } from '../../platform/module';
import { notFound } from '../../platform/problem';
import { adKind } from '../board/ads/ad-kind';
import { loadSeller } from '../board/ads/reading';
import { ownView } from '../board/ads/views';
import { decide, type Verdict } from './verdicts';

export const adDecisionRoutes: Routes = (app, context) => {
  const { db } = context;

  function route<Body extends object>(
    move: string,
    summary: string,
    body: z.ZodType<Body>,
    toVerdict: (body: Body) => Verdict,
  ) {
    app.post(
      `/backoffice/ads/:id/${move}`,
      { config: { access: 'moderator' }, schema: { summary, params, body, response: { 200: ownAdSchema } } },
      async (request) => {
        const { id } = request.params;
        await decide(context, adKind, {
          ...toVerdict(request.body as Body),
          id,
          moderatorId: request.member?.id ?? null,
        });
        const ad = await db
          .selectFrom('ads')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirstOrThrow(() => notFound('ad'));
        return ownView(context, ad, await loadSeller(db, ad.ownerId));
      },
    );
  }
  route('approve', 'Approve an ad, or its waiting edit', approvalSchema, (body) => ({
    ...body,
    action: 'approve',
  }));
  route('reject', 'Reject an ad, or its waiting edit', rejectionSchema, (body) => ({
    ...body,
    action: 'reject',
  }));
  route('take-down', 'Take a public ad down', takeDownSchema, (body) => ({ ...body, action: 'take-down' }));
};
