import { filtersToQuery } from '@city-guide/contract/board/filters';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { parse } from 'node:querystring';
import type { Context } from '../../../platform/context';
import { newId } from '../../../platform/ids';
import { holdMember } from '../../../platform/locks';
import { atLimit, parseOrRefuse } from '../../../platform/problem';
import type { Tables } from '../../../schema/tables';
import { notify } from '../../members/notices/notify';
import { lastPosition } from '../ads/positions';
import { countNewListings, filtersSchemaOf } from '../search/index';

type Row = Tables['savedSearches'];

/** Counts others' ads that were first published after one position and up to another. */
async function countMatches(context: Context, search: Row, after: number, upTo: number): Promise<number> {
  const { data: filters } = filtersSchemaOf(context).safeParse(parse(search.query));
  return filters && after < upTo ? countNewListings(context, filters, search.memberId, after, upTo) : 0;
}

const searchView = (row: Row, newCount: number) => ({ ...row, newCount });

const searchesOf = ({ db }: Pick<Context, 'db'>, memberId: string) =>
  db
    .selectFrom('savedSearches')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .execute();

export async function listSearches(context: Context, memberId: string) {
  const [searches, last] = await Promise.all([searchesOf(context, memberId), lastPosition(context.db)]);
  return Promise.all(
    searches.map(async (row) => searchView(row, await countMatches(context, row, row.seenPosition, last))),
  );
}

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
  const searches = await searchesOf(context, memberId);
  const last = searches.length > 0 ? await lastPosition(context.db) : 0;
  for (const search of searches) {
    const count = await countMatches(context, search, search.notifiedPosition, last);
    if (count === 0) continue;
    await context.db.transaction().execute(async (trx) => {
      // Of two requests at once, only the one that moves the mark announces.
      const claimed = await trx
        .updateTable('savedSearches')
        .set({ notifiedPosition: last })
        .where('id', '=', search.id)
        .where('notifiedPosition', '=', search.notifiedPosition)
        .returning('id')
        .executeTakeFirst();
      const about = { targetType: 'saved-search', targetId: search.id, subject: search.query } as const;
      if (claimed) await notify(trx, { ...about, memberId, kind: 'new-matches', count }, context.clock.now());
    });
  }
}
