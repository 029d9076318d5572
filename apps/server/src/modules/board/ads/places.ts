import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { OWN_AD_GROUPS, type AdStatus } from '@city-guide/contract/board/states';
import type { OwnAdsSummary } from '@city-guide/contract/board/views';
import { DAY } from '@city-guide/contract/common/durations';
import { sql } from 'kysely';
import { spendAllowance } from '../../../platform/allowance';
import { Problem } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';
import type { Change } from './ad-store';

/** `statusAt`, for a query on `ads`. */
export const statusInSql = (now: Date) =>
  sql<AdStatus>`case when ads.status = 'active' and ads.expires_at <= ${now} then 'expired' else ads.status end`;

export async function countOwnAds(
  db: Db,
  ownerId: string,
  now: Date,
): Promise<Omit<OwnAdsSummary, 'lastPhone'>> {
  const rows = await db
    .selectFrom('ads')
    .select((eb) => [statusInSql(now).as('state'), eb.fn.countAll<number>().as('ads')])
    .where('ownerId', '=', ownerId)
    .groupBy('state')
    .execute();
  const count = (...statuses: readonly AdStatus[]) =>
    rows.reduce((sum, row) => sum + (statuses.includes(row.state) ? row.ads : 0), 0);
  const [active, pending] = [count('active'), count('pending')];
  const { current, drafts, ended } = OWN_AD_GROUPS;
  return {
    places: { used: active + pending, max: BOARD_LIMITS.places, active, pending },
    counts: { current: count(...current), drafts: count(...drafts), ended: count(...ended) },
  };
}

export async function requireFreePlace({ trx, now }: Change, ownerId: string) {
  const { used, max } = (await countOwnAds(trx, ownerId, now)).places;
  if (used < max) return;
  const message = `You have reached the limit of ${max} ads that are active or in review. Mark one sold or delete one first.`;
  throw new Problem(409, 'ad-limit', message);
}

export async function requireFreeDraft({ trx, now }: Change, ownerId: string) {
  const { counts } = await countOwnAds(trx, ownerId, now);
  if (counts.drafts < BOARD_LIMITS.drafts) return;
  throw new Problem(
    409,
    'draft-limit',
    `You have reached the limit of ${BOARD_LIMITS.drafts} drafts. Delete one first.`,
  );
}

const SUBMISSIONS = {
  kind: 'ad-submission',
  max: BOARD_LIMITS.submissionsPerDay,
  windowMs: DAY,
  code: 'submission-limit',
  message: `You can send ${BOARD_LIMITS.submissionsPerDay} ads for review in 24 hours. Try again later.`,
};

export const countSubmission = ({ trx, now }: Change, ownerId: string) =>
  spendAllowance(trx, ownerId, SUBMISSIONS, now);
