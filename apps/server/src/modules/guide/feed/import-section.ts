import { MINUTE } from '@city-guide/contract/common/durations';
import { fieldFaultsOf } from '@city-guide/contract/common/problem';
import {
  feedIdSchema,
  feedRecordSchemas,
  MAX_SECTION_RECORDS,
  type FeedRecord,
  type FeedSection,
} from '@city-guide/contract/guide/feed';
import type { SkippedRecord } from '@city-guide/contract/guide/import-report';
import { TZDate } from '@date-fns/tz';
import { parseISO } from 'date-fns';
import { z } from 'zod';
import { shifted } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { say } from '../../../platform/texts';
import {
  inBatches,
  removeRowsExcept,
  storedIds,
  writeRows,
  type PlacedRow,
  type Stamp,
} from './content-store';
import { RecordFault, SECTION_RULES, SECTION_TABLES, type Surroundings } from './sections';

const EDITORS_LEEWAY = 10 * MINUTE;

const schemas: { [Section in FeedSection]: z.ZodType<FeedRecord<Section>> } = feedRecordSchemas;
const identitySchema = z.union([
  z.object({ id: feedIdSchema }).transform(({ id }) => id),
  z.object({ date: feedIdSchema }).transform(({ date }) => date),
]);

/** Stories are listed by time, but among those published minutes apart the feed's own order holds. */
function storyRanker(): Surroundings['rankOf'] {
  let below = new Date(0);
  return (publishedAt) => {
    const lag = below.getTime() - publishedAt.getTime();
    below = lag >= 0 && lag < EDITORS_LEEWAY ? shifted(below, 1) : publishedAt;
    return below;
  };
}

async function surroundingsOf({ db, settings, language }: Context, section: FeedSection) {
  const { refersTo } = SECTION_RULES[section];
  const knownIds = refersTo && (await storedIds(db, SECTION_TABLES[refersTo]));
  const inCity = (value: Date | number | string) => new TZDate(new Date(value), settings.city.timeZone);
  return {
    instantOf: (time: string) => new Date(parseISO(time, { in: inCity }).getTime()),
    language,
    rankOf: storyRanker(),
    existing(field: string, id: string) {
      if (!knownIds?.has(id))
        throw new RecordFault(say('feed:record.unknownId', { field, id, section: String(refersTo) }));
      return id;
    },
  };
}

function rowOf<Section extends FeedSection>(section: Section, value: unknown, surroundings: Surroundings) {
  const { data, error } = schemas[section].safeParse(value);
  if (!error) return SECTION_RULES[section].toRow(data, surroundings);
  const faults = fieldFaultsOf(error).slice(0, 5);
  throw new RecordFault(
    faults.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; '),
  );
}

/** Loads one section batch by batch, then removes what it no longer lists. News only accumulates. */
export async function importSection(context: Context, section: FeedSection, values: unknown[], stamp: Stamp) {
  const table = SECTION_TABLES[section];
  const { maxRecords = MAX_SECTION_RECORDS } = SECTION_RULES[section];
  if (values.length > maxRecords) {
    const reason = say('feed:section.tooLong', { count: values.length, max: maxRecords });
    return { imported: 0, skipped: [{ path: section, id: null, reason }] };
  }

  const surroundings = await surroundingsOf(context, section);
  const entries = values.map((value, position) => ({
    value,
    position,
    id: identitySchema.safeParse(value).data,
  }));
  entries.reverse();
  const firstPositions = new Map(entries.map(({ id, position }) => [id, position]));
  const skipped: SkippedRecord[] = [];

  for (const batch of inBatches(entries)) {
    const rows: PlacedRow[] = [];
    for (const { value, position, id } of batch) {
      try {
        const first = firstPositions.get(id);
        if (id && first !== position)
          throw new RecordFault(say('feed:record.repeatedId', { record: `${section}[${first}]` }));
        rows.push({ row: rowOf(section, value, { ...surroundings, position }), position });
      } catch (fault) {
        if (!(fault instanceof RecordFault)) throw fault;
        skipped.push({ path: `${section}[${position}]`, id: id ?? null, reason: fault.message });
      }
    }
    await writeRows(context.db, table, rows, stamp);
  }

  const imported = values.length - skipped.length;
  // A section in which every record is faulty is a broken export, not a wish to remove everything.
  const isBroken = imported === 0 && skipped.length > 0;
  if (section !== 'news' && !isBroken) {
    await removeRowsExcept(context.db, table, new Set(entries.flatMap(({ id }) => id ?? [])));
  }
  return { imported, skipped: skipped.reverse() };
}
