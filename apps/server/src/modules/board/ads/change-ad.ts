import type { Context } from '../../../platform/context';
import { changePosts } from '../../../platform/locks';
import type { AdRow } from '../../../schema/board';
import { removeDiscardedPhotos } from '../photos/removal';
import { loadAd, photoIdsOf, type Change } from './ad-store';

type Target = { adId: string; actorId: string | null; memberId?: string };

/** Applies one action to a stored ad. Once that is committed, the photos that it left unused are removed. */
export async function changeAd<Result>(
  context: Context,
  { adId, actorId, memberId }: Target,
  action: (change: Change, ad: AdRow) => Promise<Result>,
): Promise<Result> {
  const { result, hadPhotos } = await changePosts(context, async (trx, now) => {
    const change = { context, trx, now, actorId };
    const ad = await loadAd(change, adId, memberId);
    return { result: await action(change, ad), hadPhotos: photoIdsOf(ad).length > 0 };
  });
  if (hadPhotos) await removeDiscardedPhotos(context);
  return result;
}
