import type { Context } from '../../platform/context';
import { changePosts } from '../../platform/locks';
import { notFound, Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { Trx } from '../../schema/tables';
import { refuseLastModerator } from '../members/accounts/members';
import { recordAction } from '../members/audit/trail';
import { markStanding } from './marks';

type Act = { memberId: string; moderatorId: string };

const standingOf = (trx: Trx, id: string) =>
  trx
    .selectFrom('members')
    .select(['isModerator', 'bannedAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));

/** Bans a member for a reason, or with null lifts the ban. Their posts are kept, and only leave the lists. */
export function setBan(context: Context, act: Act, reason: string | null) {
  return changePosts(context, async (trx, at) => {
    const { isModerator, bannedAt } = await standingOf(trx, act.memberId);
    if (reason && isModerator)
      throw new Problem(409, 'is-moderator', say('refusals:moderation.bansModerator'));
    if (!reason && !bannedAt) return;
    await trx
      .updateTable('members')
      .set({ bannedAt: reason ? at : null, banReason: reason })
      .where('id', '=', act.memberId)
      .execute();
    await markStanding(context, trx, act.memberId, reason !== null);
    await recordAction(trx, { ...act, at, action: reason ? 'ban' : 'unban', detail: reason });
  });
}

export function setModerator(context: Context, act: Act, isModerator: boolean) {
  return changePosts(context, async (trx, at) => {
    const before = await standingOf(trx, act.memberId);
    if (before.isModerator === isModerator) return;
    if (before.bannedAt) throw new Problem(409, 'banned', say('refusals:moderation.promotesBanned'));
    await refuseLastModerator(trx, act.memberId);
    await trx.updateTable('members').set({ isModerator }).where('id', '=', act.memberId).execute();
    await recordAction(trx, { ...act, at, action: isModerator ? 'add-moderator' : 'remove-moderator' });
  });
}
