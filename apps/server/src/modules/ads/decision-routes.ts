import { approvalSchema, rejectionSchema, takeDownSchema } from '@city-guide/contract/board/ad-input';
import { ownAdSchema } from '@city-guide/contract/board/views';
import { idParamsSchema as params } from '@city-guide/contract/common/paging';
import type { z } from 'zod';
import type { AdRow } from '../../areas/board-tables';
import type { Module } from '../../platform/area';
import type { Context } from '../../platform/context';
import { approveAd, rejectAd, takeDownAd } from './decisions';
import { loadSeller } from './reading';
import { ownView } from './views';

type Decide<Body> = (
  context: Context,
  decision: Body & { adId: string; moderatorId: string | null },
) => Promise<AdRow>;

export const adDecisionRoutes: Module = (app, context) => {
  function route<Body extends object>(
    move: string,
    summary: string,
    body: z.ZodType<Body>,
    decide: Decide<Body>,
  ) {
    app.post(
      `/backoffice/ads/:id/${move}`,
      { config: { access: 'moderator' }, schema: { summary, params, body, response: { 200: ownAdSchema } } },
      async (request) => {
        const decision = {
          ...(request.body as Body),
          adId: request.params.id,
          moderatorId: request.member?.id ?? null,
        };
        const ad = await decide(context, decision);
        return ownView(context, ad, await loadSeller(context.db, ad.ownerId));
      },
    );
  }
  route('approve', 'Approve an ad, or its waiting edit', approvalSchema, approveAd);
  route('reject', 'Reject an ad, or its waiting edit', rejectionSchema, rejectAd);
  route('take-down', 'Take a public ad down', takeDownSchema, takeDownAd);
};
