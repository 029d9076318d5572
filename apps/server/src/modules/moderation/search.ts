import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../platform/context';
import { listedAdIds } from '../board/search/index';

export const MAX_RESULTS = 30;

/** Ads that are off the board have no word index, so only this many of the latest moves are read for them. */
const RECENT_MOVES = 50_000;

const contains = (column: string, text: string) =>
  sql<SqlBool>`strpos(lower(${sql.ref(column)}), lower(${text})) > 0`;

/** By id or address, by title among ads that moved lately, and by any word among those on the board. */
export async function searchAds(context: Context, text: string): Promise<string[]> {
  const { db } = context;
  const recent = db
    .selectFrom('adMoves')
    .select(['id', 'adId', 'title'])
    .orderBy('id', 'desc')
    .limit(RECENT_MOVES);
  const moved = await db
    .selectFrom(recent.as('recent'))
    .select('adId')
    .where(contains('title', text))
    .groupBy('adId')
    .orderBy(({ fn }) => fn.max('id'), 'desc')
    .limit(MAX_RESULTS)
    .execute();
  const listed = await listedAdIds(context, text, MAX_RESULTS);
  return [...new Set([text.replace(/.*\//, ''), ...moved.map(({ adId }) => adId), ...listed])];
}

export const memberRows = ({ db }: Context) =>
  db
    .selectFrom('members')
    .select([
      'id',
      'displayName',
      'email',
      'isEmployer',
      'isModerator',
      'bannedAt',
      'banReason',
      'createdAt',
    ]);

export const searchMembers = (context: Context, text: string) =>
  memberRows(context)
    .where((eb) => eb.or([eb('id', '=', text), contains('displayName', text), contains('email', text)]))
    .orderBy('createdAt', 'desc')
    .limit(MAX_RESULTS)
    .execute();

export type MemberRow = Awaited<ReturnType<typeof searchMembers>>[number];
