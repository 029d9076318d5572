import { AD_MOVES } from '@city-guide/contract/board/states';

import { toFailure } from '../failure';
import { send } from '../store/send';
import { ownAdsApi } from './own-ads.service';

const { findOwnAd, moveAd } = ownAdsApi.endpoints;

/** Rejects when the server refuses, unless that is because an unanswered try or another phone has made the move. */
export async function moveOwnAd(id: string, move: 'renew' | 'sold') {
  const { error } = await send(moveAd, { id, move });
  if (!error) return;
  const { data } = toFailure(error).code === 'illegal-move' ? await send(findOwnAd, { id }) : {};
  if (data?.items[0]?.status !== AD_MOVES[move].to) throw error;
}
