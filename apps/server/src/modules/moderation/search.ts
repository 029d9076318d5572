import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { readPhone } from '@city-guide/contract/common/phone';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/bulk';
import { listedAdIds } from '../board/search/index';
import { allPhones } from './kinds';

export const MAX_RESULTS = 30;

/** Ads that are off the board have no word index, so only this many of the latest moves are read for them. */
const RECENT_MOVES = 50_000;

const MOST_BY_PHONE = 1000;

const contains = (column: string, text: string) =>
  sql<SqlBool>`strpos(lower(${sql.ref(column)}), lower(${text})) > 0`;

/** The id that a link ends in, whatever query, fragment or slash follows it. Other text stays as it is. */
const idIn = (text: string) => /\/([\w-]{16})\/?(?:[?#\s]|$)/.exec(text)?.[1] ?? text;

/** The latest posts with this phone, if the text is one. */
async function postsByPhone({ db, settings }: Context, text: string) {
  const phone = readPhone(text, settings.city.phoneRegion);
  if (!('value' in phone)) return [];
  return allPhones(db)
    .select(['id', 'authorId'])
    .where('phone', '=', phone.value)
    .orderBy('createdAt', 'desc')
    .limit(MOST_BY_PHONE)
    .execute();
}

/** By id, link or phone, by title among ads that moved lately, and by any word among those on the board. */
export async function searchAds(context: Context, text: string): Promise<string[]> {
  const { db } = context;
  const byPhone = (await postsByPhone(context, text)).slice(0, MAX_RESULTS).map(({ id }) => id);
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
  const listed = await listedAdIds(context, text.slice(0, BOARD_LIMITS.queryMax), MAX_RESULTS);
  return [...new Set([idIn(text), ...byPhone, ...moved.map(({ adId }) => adId), ...listed])];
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

/** By id, name or email, by a link to them or to an ad of theirs, and by the phone on any of their posts. */
export async function searchMembers(context: Context, text: string) {
  const id = idIn(text);
  const linked = await context.db
    .selectFrom('ads')
    .select('memberId as authorId')
    .where('id', '=', id)
    .execute();
  const ids = [id, ...[...linked, ...(await postsByPhone(context, text))].map(({ authorId }) => authorId)];
  return memberRows(context)
    .where((eb) => eb.or([eb('id', '=', anyOf(ids)), contains('displayName', text), contains('email', text)]))
    .orderBy('createdAt', 'desc')
    .limit(MAX_RESULTS)
    .execute();
}

export type MemberRow = Awaited<ReturnType<typeof searchMembers>>[number];
