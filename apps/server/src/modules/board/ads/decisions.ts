import type { NoticeKind } from '@city-guide/contract/board/notices';
import type { Context } from '../../../platform/context';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { AdEvent, AdRow } from '../../../schema/board';
import type { Trx } from '../../../schema/tables';
import { notify } from '../../members/notices/notify';
import type { Decision } from '../../members/posts/post-kind';
import { withholdPhotos } from '../photos/withholding';
import { loadAd, moved, NOTHING_WAITING, saveAd, type Change } from './ad-store';
import { published } from './lifecycle';
import { takePositions } from './positions';
import { withApprovedEdit, withPriceTakenBack } from './prices';
import { refiled } from './refiling';
import { tellSavers } from './savers';

type Outcome = [event: AdEvent, notice: NoticeKind, ad: AdRow, remark?: string];

/** Runs inside the `changePosts` of moderation's `decide`, which also keeps the audit trail. */
async function settle(
  context: Context,
  trx: Trx,
  { id, moderatorId, revision }: Decision & { revision?: number },
  outcomeOf: (change: Change, ad: AdRow) => Outcome | Promise<Outcome>,
): Promise<string | undefined> {
  const change = { context, trx, now: context.clock.now(), actorId: moderatorId };
  const before = await loadAd(change, id);
  if (revision !== undefined && revision !== before.revision) {
    throw new Problem(409, 'stale-revision', say('refusals:ad.staleRevision'));
  }
  const [event, kind, decided, remark] = await outcomeOf(change, before);
  const ad = await saveAd(change, before, decided, event);
  const about = { targetType: 'ad', targetId: ad.id, subject: ad.content.title } as const;
  await notify(
    change.trx,
    { ...about, memberId: ad.memberId, kind, reason: remark ?? ad.rejectionReason },
    change.now,
  );
  return remark;
}

/** Approves a pending ad, or the waiting edit of a live one, which keeps its place, its expiry and its price. */
async function approval({ trx, now }: Change, ad: AdRow): Promise<Outcome> {
  if (ad.edit && ad.editStatus === 'pending') {
    return ['approve-edit', 'edit-approved', { ...withApprovedEdit(ad, ad.edit, now), ...NOTHING_WAITING }];
  }
  const active = { ...moved(ad, 'approve', now), ...NOTHING_WAITING };
  return ['approve', 'approved', published(active, await takePositions(trx, 1), now)];
}

export const approveAd = (
  trx: Trx,
  decision: Decision & { revision: number; moveTo?: string },
  context: Context,
) =>
  settle(context, trx, decision, async (change, before): Promise<Outcome> => {
    const [event, notice, ad] = await approval(change, before);
    const { content, remark } = refiled(context, ad.content, decision.moveTo);
    return [event, notice, { ...ad, content }, remark];
  });

/** Rejects a pending ad, or a waiting edit, which leaves the ad live and the edit there for its owner to fix. */
export const rejectAd = (
  trx: Trx,
  decision: Decision & { revision: number; reason: string },
  context: Context,
) =>
  settle(context, trx, decision, ({ now }, ad) => {
    const refusal = { waitingSince: null, rejectionReason: decision.reason };
    return ad.editStatus === 'pending'
      ? [
          'reject-edit',
          'edit-rejected',
          { ...withPriceTakenBack(ad, now), ...refusal, editStatus: 'rejected' },
        ]
      : ['reject', 'rejected', { ...moved(ad, 'reject', now), ...refusal }];
  });

export const takeDownAd = (
  trx: Trx,
  { id, moderatorId, reason }: Decision & { reason: string },
  context: Context,
) =>
  settle(context, trx, { id, moderatorId }, async ({ now }, ad): Promise<Outcome> => {
    const removed = { ...moved(ad, 'take-down', now), ...NOTHING_WAITING, rejectionReason: reason };
    await withholdPhotos(trx, ad.content.photoIds);
    await tellSavers(trx, { id }, now);
    return ['take-down', 'taken-down', removed];
  });
