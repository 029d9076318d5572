import { adFiltersSchema, filtersToQuery } from '@city-guide/contract/board/filters';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { parse } from 'node:querystring';
import type { Context } from '../../../platform/context';
import { newId } from '../../../platform/ids';
import { holdMember } from '../../../platform/locks';
import { atLimit, parseOrRefuse } from '../../../platform/problem';
import type { Tables } from '../../../schema/tables';
import { notify } from '../../members/notices/notify';
import { lastPosition } from '../ads/positions';
import { countNewAds } from '../search/index';

type Row = Tables['savedSearches'];

const schemas = new WeakMap<Context, ReturnType<typeof adFiltersSchema>>();

function filtersSchemaOf(context: Context) {
  const schema = schemas.get(context) ?? adFiltersSchema(context.settings.city);
  schemas.set(context, schema);
  return schema;
}

const searchView = (row: Row, newCount: number) => ({ ...row, newCount });

const searchesOf = ({ db }: Pick<Context, 'db'>, memberId: string) =>
  db
    .selectFrom('savedSearches')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .execute();

/** The member's searches, each with its matches that are newer than one of its marks and no newer than `last`. */
async function withNewCounts(context: Context, memberId: string, mark: 'seenPosition' | 'notifiedPosition') {
  const rows = await searchesOf(context, memberId);
  if (rows.length === 0) return { last: 0, searches: [] };
  const last = await lastPosition(context.db);
  // One that the board would no longer accept matches nothing.
  const searches = rows.map((row) => ({
    filters: filtersSchemaOf(context).safeParse(parse(row.query)).data,
    after: row[mark],
  }));
  const counts = await countNewAds(context, memberId, searches, last);
  return { last, searches: rows.map((row, index) => searchView(row, counts[index] ?? 0)) };
}

export const listSearches = async (context: Context, memberId: string) =>
  (await withNewCounts(context, memberId, 'seenPosition')).searches;

/** Saving a search that the member already has gives that one. */
export function saveSearch(context: Context, memberId: string, typed: string) {
  const query = filtersToQuery(parseOrRefuse(filtersSchemaOf(context), parse(typed.replace(/^\?/, ''))));
  return context.db.transaction().execute(async (trx) => {
    await holdMember(trx, memberId);
    const searches = await searchesOf({ db: trx }, memberId);
    const same = searches.find((search) => search.query === query);
    if (same) return searchView(same, 0);
    if (searches.length >= BOARD_LIMITS.savedSearches)
      throw atLimit('saved-search', BOARD_LIMITS.savedSearches);
    const position = await lastPosition(trx);
    const row = {
      id: newId(),
      memberId,
      query,
      seenPosition: position,
      notifiedPosition: position,
      createdAt: context.clock.now(),
    };
    await trx.insertInto('savedSearches').values(row).execute();
    return searchView(row, 0);
  });
}

/** Runs when the member fetches the inbox, which is the only way that a notice reaches them. */
export async function announceNewMatches(context: Context, memberId: string) {
  const { last, searches } = await withNewCounts(context, memberId, 'notifiedPosition');
  const behind = searches.filter(({ notifiedPosition }) => notifiedPosition < last);
  if (behind.length === 0) return;
  await context.db.transaction().execute(async (trx) => {
    // Of two requests at once, only the one that moves a mark announces.
    const moved = await trx
      .updateTable('savedSearches')
      .set({ notifiedPosition: last })
      .where((eb) => eb.or(behind.map(({ id, notifiedPosition }) => eb.and({ id, notifiedPosition }))))
      .returning('id')
      .execute();
    const notices = behind
      .filter((search) => search.newCount > 0 && moved.some(({ id }) => id === search.id))
      .map(
        ({ id, query, newCount }) =>
          ({
            memberId,
            kind: 'new-matches',
            targetType: 'saved-search',
            targetId: id,
            subject: query,
            count: newCount,
          }) as const,
      );
    await notify(trx, notices, context.clock.now());
  });
}
