import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import { similarCards } from '../search/index';
import { publicView } from '../views/ad-views';
import { createPhoneLimit } from './phone-limit';
import { findAd, findPublicSeller, showToOwner } from './reading';

export const publicAdRoutes: Routes = (api, context) => {
  const mayHavePhone = createPhoneLimit();

  async function openAd(request: FastifyRequest<{ Params: { id: string } }>) {
    const found = await findAd(context.db, request.params.id, request.member?.id);
    if (!found) throw notFound('ad');
    return found;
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

  route(api, 'GET /sellers/:id', ({ params, member }) => findPublicSeller(context.db, params.id, member?.id));
};
