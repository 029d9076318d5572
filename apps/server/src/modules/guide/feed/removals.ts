import type { FeedSection } from '@city-guide/contract/guide/feed';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../../platform/context';
import { todayIn } from '../../../platform/today';
import { storedFacts } from './content-store';
import type { Batch } from './reading/prepare';
import { SECTION_TABLES } from './reading/sections';

/** Below this size, losing over half of a section is an ordinary change. */
const LARGE_SECTION = 20;

/** Feeds drop what has ended as a matter of course. */
function isCurrent(context: Context, section: FeedSection): Expression<boolean> {
  if (section === 'sessions') return sql`coalesce(ends_at, starts_at) > ${context.clock.now()}`;
  if (section === 'promotions') return sql`valid_to >= ${todayIn(context)}`;
  return section === 'forecasts' ? sql`id >= ${todayIn(context)}` : sql`true`;
}

/**
 * The stored records that a section no longer lists, and whether its losses look like a broken export. A session that
 * is still listed is lost too if its event is among those `planned` for removal.
 */
export async function planRemoval(
  context: Context,
  section: FeedSection,
  batches: Batch[],
  planned: Map<FeedSection, string[]>,
) {
  const counts = sql<boolean>`not is_sample and ${isCurrent(context, section)}`;
  const stored = await storedFacts(context.db, SECTION_TABLES[section], counts);
  const leavingEvents = new Set(section === 'sessions' ? planned.get('events') : []);
  const isKept = new Map(
    batches
      .flat()
      .map((record) => [record.id, 'fault' in record || !leavingEvents.has(record.refersTo ?? '')]),
  );
  const stale = stored.filter(({ id }) => !isKept.has(id));
  const total = stored.filter(({ fact }) => fact).length;
  const lost = stored.filter(({ id, fact }) => fact && !isKept.get(id)).length;
  const isDrastic = lost > 0 && (lost === total || (total >= LARGE_SECTION && lost > total / 2));
  return { ids: stale.map(({ id }) => id), lost, total, isDrastic };
}
