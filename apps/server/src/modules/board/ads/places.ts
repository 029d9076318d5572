import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { OWN_AD_GROUPS, type AdStatus } from '@city-guide/contract/board/states';
import { DAY } from '@city-guide/contract/common/durations';
import { sql } from 'kysely';
import { spendAllowance, type Allowance } from '../../../platform/allowance';
import { shifted } from '../../../platform/clock';
import { atLimit } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';
import type { Change } from './ad-store';

/** `statusAt`, for a query on `ads`. */
export const statusInSql = (now: Date) =>
  sql<AdStatus>`case when ads.status = 'active' and ads.expires_at <= ${now} then 'expired' else ads.status end`;

export const isNearItsEnd = (now: Date) =>
  sql<boolean>`ads.expires_at <= ${shifted(now, BOARD_LIMITS.renewalDays * DAY)}`;

export async function countOwnAds(db: Db, memberId: string, now: Date) {
  const rows = await db
    .selectFrom('ads')
    .select((eb) => [statusInSql(now).as('state'), eb.fn.countAll<number>().as('ads')])
    .select((eb) => eb.fn.countAll<number>().filterWhere(isNearItsEnd(now)).as('due'))
    .where('memberId', '=', memberId)
    .groupBy('state')
    .execute();
  const count = (...statuses: readonly AdStatus[]) =>
    rows.reduce((sum, row) => sum + (statuses.includes(row.state) ? row.ads : 0), 0);
  const [active, pending] = [count('active'), count('pending')];
  const { current, drafts, ended } = OWN_AD_GROUPS;
  return {
    places: { used: active + pending, max: BOARD_LIMITS.places, active, pending },
    counts: { current: count(...current), drafts: count(...drafts), ended: count(...ended) },
    renewable: {
      current: rows.find(({ state }) => state === 'active')?.due ?? 0,
      ended: Math.min(count('expired'), Math.max(0, BOARD_LIMITS.places - active - pending)),
    },
  };
}

export async function requireFreePlace({ trx, now }: Change, memberId: string) {
  const { used, max } = (await countOwnAds(trx, memberId, now)).places;
  if (used >= max) throw atLimit('ad', max);
}

export async function requireFreeDraft({ trx, now }: Change, memberId: string) {
  const { counts } = await countOwnAds(trx, memberId, now);
  if (counts.drafts >= BOARD_LIMITS.drafts) throw atLimit('draft', BOARD_LIMITS.drafts);
}

const SUBMISSIONS: Allowance = {
  kind: 'ad-submission',
  max: BOARD_LIMITS.submissionsPerDay,
  windowMs: DAY,
  code: 'submission-limit',
};

export const countSubmission = ({ trx, now }: Change, memberId: string) =>
  spendAllowance(trx, memberId, SUBMISSIONS, now);
