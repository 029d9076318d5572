import type { AdContent } from '@city-guide/contract/board/ad-input';
import { isDeepStrictEqual } from 'node:util';
import { newId } from '../../../platform/ids';
import { illegalMove } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { AdRow } from '../../../schema/board';
import { createOnce, type Attempt } from '../../members/posts/repeats';
import { linkPhotos, requireOwnPhotos } from '../photos/attachment';
import { loadAd, moved, NOTHING_WAITING, recordEvent, saveAd, type Change } from './ad-store';
import { countSubmission, requireFreeDraft, requireFreePlace } from './places';
import { pricedLive, pricedOffBoard } from './prices';
import { readAdInput, type AdSubmission } from './read-input';

export function newDraft(memberId: string, { content, price, priceType }: AdSubmission, now: Date): AdRow {
  return {
    ...NOTHING_WAITING,
    id: newId(),
    memberId,
    status: 'draft',
    revision: 1,
    content,
    price,
    priceType,
    earlierPrices: {},
    previousPrice: null,
    previousPriceLapsesAt: null,
    createdAt: now,
    updatedAt: now,
    publishedAt: null,
    expiresAt: null,
    isReminded: false,
    position: null,
    firstPosition: null,
    idempotencyKey: null,
    requestDigest: null,
  };
}

/** Sends a complete ad for review, if the member has a place for it and a submission left. */
async function intoReview(change: Change, ad: AdRow): Promise<AdRow> {
  const pending = { ...moved(ad, 'submit', change.now), ...NOTHING_WAITING, waitingSince: change.now };
  await requireFreePlace(change, ad.memberId);
  await countSubmission(change, ad.memberId);
  return pending;
}

export async function postAd(change: Change, attempt: Attempt<AdSubmission>) {
  const { memberId, input } = attempt;
  const id = await createOnce(change.trx, 'ads', attempt, async (stamp) => {
    await requireOwnPhotos(change.trx, memberId, input.content.photoIds);
    const draft = { ...newDraft(memberId, input, change.now), ...stamp };
    if (input.isDraft) await requireFreeDraft(change, memberId);
    const ad = input.isDraft ? draft : await intoReview(change, draft);
    await change.trx.insertInto('ads').values(ad).execute();
    await linkPhotos(change.trx, ad.id, [], ad.content.photoIds);
    if (!input.isDraft) await recordEvent(change, 'submit', draft, ad);
  });
  return loadAd(change, id);
}

/** The approved content stays live, and the change waits beside it. Going back to that content withdraws it. */
async function withLiveEdit(change: Change, ad: AdRow, content: AdContent): Promise<AdRow> {
  if (isDeepStrictEqual(content, ad.content)) return { ...ad, ...NOTHING_WAITING };
  if (ad.editStatus !== 'pending') await countSubmission(change, ad.memberId);
  const waitingSince = ad.waitingSince ?? change.now;
  return { ...ad, edit: content, editStatus: 'pending', rejectionReason: null, waitingSince };
}

/** Saves the owner's form. Unless it is kept as a draft, an ad that is off the board goes back for review. */
export async function editAd(change: Change, before: AdRow, input: AdSubmission): Promise<AdRow> {
  if (before.status === 'sold') throw illegalMove(say('refusals:ad.editsSold'));
  if (input.isDraft && before.status !== 'draft') throw illegalMove(say('refusals:ad.notDraft'));
  await requireOwnPhotos(change.trx, before.memberId, input.content.photoIds);

  const isLive = before.status === 'active';
  const edited = isLive
    ? pricedLive(await withLiveEdit(change, before, input.content), input, change.now)
    : { ...pricedOffBoard(before, input, change.now), content: input.content };
  const isEdit = !isDeepStrictEqual(edited, before);
  const ad = { ...edited, revision: before.revision + Number(isEdit) };
  if (isLive || input.isDraft || before.status === 'pending') {
    return isEdit ? saveAd(change, before, ad, input.isDraft ? undefined : 'edit') : before;
  }
  return saveAd(change, before, await intoReview(change, ad), 'submit');
}

/** Submits what is stored, which must by now be complete. */
export function submitAd(change: Change, ad: AdRow): Promise<AdRow> {
  moved(ad, 'submit', change.now);
  const { price, priceType } = ad.editPrice ?? ad;
  const content = ad.edit ?? ad.content;
  return editAd(change, ad, readAdInput(change.context, { ...content, price, priceType }, [content]));
}

/** Forgets a waiting or rejected edit. The ad stays as buyers see it. */
export async function discardEdit(change: Change, ad: AdRow): Promise<AdRow> {
  return ad.edit ? saveAd(change, ad, { ...ad, ...NOTHING_WAITING, revision: ad.revision + 1 }, 'edit') : ad;
}
