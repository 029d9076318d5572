import type { NoticeKind } from '@city-guide/contract/board/notices';
import type { AdEvent, AdRow } from '../../areas/board-tables';
import type { Context } from '../../platform/context';
import { Problem } from '../../platform/problem';
import { notify } from '../notices/notify';
import { moved, NOTHING_WAITING, saveAd, type Change } from './ad-store';
import { takePositions } from './board-lock';
import { changeAd } from './change-ad';
import { published } from './lifecycle';

/** `moderatorId` is null for the back-office key. */
type Decision = { adId: string; moderatorId: string | null };
type Outcome = [event: AdEvent, notice: NoticeKind, ad: AdRow];

function decide(
  context: Context,
  { adId, moderatorId, revision }: Decision & { revision?: number },
  outcomeOf: (change: Change, ad: AdRow) => Outcome | Promise<Outcome>,
): Promise<AdRow> {
  return changeAd(context, { adId, actorId: moderatorId }, async (change, before) => {
    if (revision !== undefined && revision !== before.revision) {
      throw new Problem(
        409,
        'stale-revision',
        'The seller has changed this ad since you opened it. Read it again.',
      );
    }
    const [event, kind, decided] = await outcomeOf(change, before);
    const ad = await saveAd(change, before, decided, event);
    const about = { targetType: 'ad', targetId: ad.id, subject: ad.content.title } as const;
    await notify(
      change.trx,
      { ...about, memberId: ad.ownerId, kind, reason: ad.rejectionReason },
      change.now,
    );
    return ad;
  });
}

/** Approves a pending ad, or the waiting edit of a live one, which keeps its place, its expiry and its price. */
export const approveAd = (context: Context, decision: Decision & { revision: number }) =>
  decide(context, decision, async ({ trx, now }, ad): Promise<Outcome> => {
    if (ad.edit && ad.editStatus === 'pending') {
      return ['approve-edit', 'edit-approved', { ...ad, ...NOTHING_WAITING, content: ad.edit }];
    }
    const active = { ...moved(ad, 'approve', now), ...NOTHING_WAITING };
    return ['approve', 'approved', published(active, await takePositions(trx, 1), now)];
  });

/** Rejects a pending ad, or a waiting edit, which leaves the ad live and the edit there for its owner to fix. */
export const rejectAd = (context: Context, decision: Decision & { revision: number; reason: string }) =>
  decide(context, decision, ({ now }, ad) => {
    const refusal = { waitingSince: null, rejectionReason: decision.reason };
    return ad.editStatus === 'pending'
      ? ['reject-edit', 'edit-rejected', { ...ad, ...refusal, editStatus: 'rejected' }]
      : ['reject', 'rejected', { ...moved(ad, 'reject', now), ...refusal }];
  });

export const takeDownAd = (context: Context, { adId, moderatorId, reason }: Decision & { reason: string }) =>
  decide(context, { adId, moderatorId }, ({ now }, ad) => [
    'take-down',
    'taken-down',
    { ...moved(ad, 'take-down', now), ...NOTHING_WAITING, rejectionReason: reason },
  ]);
