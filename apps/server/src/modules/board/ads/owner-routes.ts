import type { FastifyRequest } from 'fastify';
import { route } from '../../../platform/http/route';
import { changePosts } from '../../../platform/locks';
import type { Routes } from '../../../platform/module';
import type { AdRow } from '../../../schema/board';
import { memberOf } from '../../members/accounts/access';
import { attemptOf, requireSeen } from '../../members/posts/repeats';
import type { Change } from './ad-store';
import { changeAd } from './change-ad';
import { deleteAd, markSold, renewAd } from './lifecycle';
import { discardEdit, editAd, postAd, submitAd } from './posting';
import { readAdInput } from './read-input';
import { listOwnAds, showToOwner, summariseOwnAds } from './reading';
import { renewAll } from './renewals';

type AdRequest = FastifyRequest<{ Params: { id: string } }>;
type Action<Result> = (change: Change, ad: AdRow) => Promise<Result>;

/** An ad's rules depend on its subcategory, so the handlers read it. */
const SENDS_AD = { access: 'poster', checksOwnBody: true } as const;

function asSeen(ad: AdRow, seen: Partial<Pick<AdRow, 'revision' | 'status'>>) {
  requireSeen(ad.revision, seen.revision);
  requireSeen(ad.status, seen.status);
  return ad;
}

export const ownerAdRoutes: Routes = (api, context) => {
  function changeOwn<Result>(request: AdRequest, action: Action<Result>) {
    const { id } = memberOf(request);
    return changeAd(context, { adId: request.params.id, actorId: id, memberId: id }, action);
  }
  const answer = async (request: AdRequest, action: Action<AdRow>) =>
    showToOwner(context, await changeOwn(request, action));

  route(api, 'POST /ads', SENDS_AD, async (request) => {
    const attempt = attemptOf(request, readAdInput(context, request.body));
    const ad = await changePosts(context, (trx, now) =>
      postAd({ context, trx, now, actorId: attempt.memberId }, attempt),
    );
    return showToOwner(context, ad);
  });

  route(api, 'PUT /ads/:id', SENDS_AD, (request) =>
    answer(request, (change, ad) =>
      editAd(change, asSeen(ad, request.query), readAdInput(context, request.body, [ad.content, ad.edit])),
    ),
  );
  route(api, 'POST /ads/:id/submit', { access: 'poster' }, (request) => answer(request, submitAd));
  route(api, 'POST /ads/:id/renew', { access: 'poster' }, (request) => answer(request, renewAd));
  route(api, 'POST /ads/:id/sold', { access: 'member' }, (request) => answer(request, markSold));
  route(api, 'DELETE /ads/:id', { access: 'member' }, (request) =>
    changeOwn(request, (change, ad) => deleteAd(change, asSeen(ad, request.query))),
  );
  route(api, 'DELETE /ads/:id/edit', { access: 'member' }, (request) =>
    answer(request, (change, ad) => discardEdit(change, ad.edit ? asSeen(ad, request.query) : ad)),
  );

  route(api, 'POST /me/ads/renew', { access: 'poster' }, (request) => {
    const { id } = memberOf(request);
    return changePosts(context, (trx, now) =>
      renewAll({ context, trx, now, actorId: id }, id, request.query.group),
    );
  });
  route(api, 'GET /me/ads', { access: 'member' }, (request) =>
    listOwnAds(context, memberOf(request).id, request.query),
  );
  route(api, 'GET /me/ads/summary', { access: 'member' }, (request) =>
    summariseOwnAds(context, memberOf(request).id),
  );
};
