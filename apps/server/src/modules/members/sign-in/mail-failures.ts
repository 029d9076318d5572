import { DAY } from '@city-guide/contract/common/durations';
import { shifted } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../schema/tables';

const SHOWN_FOR_MS = 7 * DAY;

/** Only the codes are kept, since a mail server's own words may quote the message. */
export async function noteMailFailure({ db, clock }: Context, memberId: string, error: unknown) {
  const { code = 'EUNKNOWN', responseCode = '' } = Object(error);
  const failure = { at: clock.now(), cause: `${code} ${responseCode}`.trim() };
  await db
    .insertInto('mailFailures')
    .values({ memberId, ...failure })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(failure))
    .execute();
}

export const forgetMailFailure = (db: Db, memberId: string) =>
  db.deleteFrom('mailFailures').where('memberId', '=', memberId).execute();

/** The latest members who are still waiting for a password link, or this one. */
export const readMailFailures = ({ db, clock }: Context, memberId?: string) =>
  db
    .selectFrom('mailFailures')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'displayName', 'at', 'cause'])
    .where((eb) => eb.and({ memberId }))
    .where('at', '>', shifted(clock.now(), -SHOWN_FOR_MS))
    .orderBy('at', 'desc')
    .limit(5)
    .execute();
