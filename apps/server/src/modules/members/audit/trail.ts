import type { Insertable } from 'kysely';
import { newId } from '../../../platform/ids';
import { pageByTime } from '../../../platform/paging';
import type { Db, Tables } from '../../../schema/tables';

export async function recordAction(db: Db, entry: Omit<Insertable<Tables['auditTrail']>, 'id'>) {
  await db
    .insertInto('auditTrail')
    .values({ id: newId(), ...entry })
    .execute();
}

/** One page of the trail, or of what it says about one member. */
export function readTrail(db: Db, { memberId, cursor }: { memberId?: string; cursor?: string }) {
  const trail = db
    .selectFrom('auditTrail')
    .leftJoin('members as moderator', 'moderator.id', 'moderatorId')
    .leftJoin('members as member', 'member.id', 'memberId')
    .selectAll('auditTrail')
    .select(['moderator.displayName as moderatorName', 'member.displayName as memberName']);
  return pageByTime(memberId ? trail.where('memberId', '=', memberId) : trail, cursor, 'at', 'auditTrail.id');
}

export type TrailEntry = Awaited<ReturnType<typeof readTrail>>['items'][number];

/** Before a member is deleted: the records stay, without the words that could identify them. */
export async function anonymiseTrail(db: Db, memberId: string) {
  await db
    .updateTable('auditTrail')
    .set({ targetId: null, subject: null, detail: null })
    .where('memberId', '=', memberId)
    .execute();
}
