import { API_PREFIX } from '@city-guide/contract/routes/route';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { SelectQueryBuilder } from 'kysely';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import { notFound, Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { Tables } from '../../../schema/tables';
import { similarCards } from '../search/index';
import { publicView } from '../views/ad-views';
import { createPhoneLimit } from './phone-limit';
import { findAd, findPublicSeller, showToOwner } from './reading';

export const publicAdRoutes: Routes = (api, context) => {
  const { db } = context;
  const mayHavePhone = createPhoneLimit();

  /** Tells a member that what they cannot open is hidden by their own block, which `instance` names. */
  async function refuseIfBlocked(
    { member }: FastifyRequest,
    sellerId: string | SelectQueryBuilder<Tables, 'ads', { memberId: string }>,
  ) {
    const block =
      member &&
      (await db
        .selectFrom('blocks')
        .select('blockedId')
        .where('memberId', '=', member.id)
        .where('blockedId', '=', sellerId)
        .executeTakeFirst());
    if (!block) return;
    const instance = `${API_PREFIX}/me/blocks/${block.blockedId}`;
    throw Object.assign(new Problem(404, 'not-found', say('refusals:ad.sellerBlocked')), { instance });
  }

  async function openAd(request: FastifyRequest<{ Params: { id: string } }>) {
    const found = await findAd(db, request.params.id, request.member?.id);
    if (found) return found;
    await refuseIfBlocked(
      request,
      db.selectFrom('ads').select('memberId').where('id', '=', request.params.id),
    );
    throw notFound('ad');
  }

  route(api, 'GET /ads/:id', async (request) => {
    const { ad, seller } = await openAd(request);
    const { member } = request;
    if (ad.memberId === member?.id) return showToOwner(context, ad);
    const view = publicView(context, ad, seller);
    if (!view.phone || mayHavePhone(member?.id ?? normalizeIP(request.ip), ad.id, context.clock.now()))
      return view;
    const { phone, phoneText, ...rest } = view;
    return { ...rest, phoneLimit: member ? 'member' : 'address' } as const;
  });

  route(api, 'GET /ads/:id/similar', async (request) => {
    const { ad } = await openAd(request);
    return wholeList(await similarCards(context, ad, request.member?.id));
  });

  route(api, 'GET /sellers/:id', async (request) => {
    await refuseIfBlocked(request, request.params.id);
    return findPublicSeller(db, request.params.id, request.member?.id);
  });
};
