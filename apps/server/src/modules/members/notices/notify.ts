import { NOTICE_SETTING_OF } from '@city-guide/contract/board/notices';
import { DAY } from '@city-guide/contract/common/durations';
import type { Insertable } from 'kysely';
import { shifted } from '../../../platform/clock';
import type { TimedTask } from '../../../platform/scheduler';
import type { Db, Tables } from '../../../schema/tables';

const KEPT_DAYS = 180;

type NewNotice = Omit<Insertable<Tables['notices']>, 'createdAt'>;

/** Puts notices in their members' inboxes, but for those that a member has turned off. */
export async function notify(trx: Db, notice: NewNotice | NewNotice[], now: Date) {
  const notices = [notice].flat();
  if (notices.length === 0) return;
  const memberIds = notices.map(({ memberId }) => memberId);
  const settings = await trx
    .selectFrom('noticeSettings')
    .selectAll()
    .where('memberId', 'in', memberIds)
    .execute();
  const wanted = notices
    .filter(({ memberId, kind }) => {
      const setting = NOTICE_SETTING_OF[kind];
      return !setting || (settings.find((row) => row.memberId === memberId)?.[setting] ?? true);
    })
    .map((each) => ({ ...each, createdAt: now }));
  if (wanted.length > 0) await trx.insertInto('notices').values(wanted).execute();
}

export const forgetOldNotices: TimedTask = {
  name: 'forget-old-notices',
  everyMs: DAY,
  run: ({ db, clock }) =>
    db
      .deleteFrom('notices')
      .where('createdAt', '<', shifted(clock.now(), -KEPT_DAYS * DAY))
      .execute(),
};
