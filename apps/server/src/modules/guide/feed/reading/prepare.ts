import type { City } from '@city-guide/contract/common/city';
import { MINUTE } from '@city-guide/contract/common/durations';
import {
  FEED_SECTIONS,
  feedIdSchema,
  MAX_SECTION_RECORDS,
  type FeedSection,
} from '@city-guide/contract/guide/feed';
import type { SkippedRecord } from '@city-guide/contract/guide/import-report';
import { TZDate } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { hash } from 'node:crypto';
import { shifted } from '../../../../platform/clock';
import { createSearchLanguage } from '../../../../platform/language/language';
import { say } from '../../../../platform/texts';
import { checkRecord } from './check-record';
import { orFault, RecordFault, unreadable } from './limits';
import type { FeedDocument } from './read-feed';
import { REFERENCES, SECTION_RULES, type Surroundings } from './sections';

const EDITORS_LEEWAY = 10 * MINUTE;
const KNOWN_KEYS = new Set<string>(['$schema', 'version', ...FEED_SECTIONS]);
const MAX_UNKNOWN_KEYS = 100;
const MAX_FAULTY = 20_000;
const MAX_ROW_LENGTH = 1_500_000;

/** What one statement writes. The embedded database has one connection, and requests get it between statements. */
const BATCH = { records: 100, characters: 32_000 };

export type Stamp = { isSample: boolean; at: Date };

/** A record that is ready to store. `columns` is its row as JSON, keyed as in SQL and without the id. */
export type ReadyRecord = {
  position: number;
  id: string;
  columns: string;
  refersTo?: string;
  dropped: string[];
};
type FaultyRecord = { position: number; id: string | null; fault: string };
export type Batch = (ReadyRecord | FaultyRecord)[];

/** A section comes as one batch or more, last record first. */
export type FeedPart = { section: FeedSection; batch: Batch } | { skipped: SkippedRecord };

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Stories are listed by time, but among those published minutes apart the feed's own order holds. */
function storyRanker(): Surroundings['rankOf'] {
  let below = new Date(0);
  return (publishedAt) => {
    const lag = below.getTime() - publishedAt.getTime();
    below = lag >= 0 && lag < EDITORS_LEEWAY ? shifted(below, 1) : publishedAt;
    return below;
  };
}

function recordReader<Section extends FeedSection>(section: Section, city: City, { isSample, at }: Stamp) {
  const { toRow, asOf } = SECTION_RULES[section];
  const reference = REFERENCES[section];
  const inCity = (value: Date | number | string) => new TZDate(new Date(value), city.timeZone);
  const surroundings = {
    instantOf: (time: string) => new Date(parseISO(time, { in: inCity }).getTime()),
    language: createSearchLanguage(city.locale),
    phoneRegion: city.phoneRegion,
    rankOf: storyRanker(),
  };

  return (value: unknown, position: number): ReadyRecord => {
    const dropped: string[] = [];
    function drop(field: string, reason: string) {
      dropped.push(`${field}: ${reason}`);
      return null;
    }
    const row = toRow(checkRecord(section, value, drop), { ...surroundings, position, drop });
    const fields: Record<string, unknown> = {
      ...(asOf?.(row, at) ?? row),
      id: undefined,
      digest: hash('sha256', JSON.stringify([row, isSample]), 'base64url').slice(0, 22),
      isSample,
      // Undated stories are listed by this time, so it keeps the order of the feed.
      addedAt: shifted(at, -position),
      changedAt: at,
    };
    const columns = JSON.stringify(
      Object.fromEntries(Object.entries(fields).map(([name, each]) => [snakeCase(name), each])),
    );
    if (columns.length > MAX_ROW_LENGTH)
      throw new RecordFault(say('feed:record.tooLarge', { max: MAX_ROW_LENGTH }));
    return { position, id: row.id, columns, refersTo: reference && String(fields[reference.field]), dropped };
  };
}

function* batchesOf(section: FeedSection, values: unknown[], city: City, stamp: Stamp): Generator<FeedPart> {
  const read = recordReader(section, city, stamp);
  const idField = section === 'forecasts' ? 'date' : 'id';
  const entries = values
    .map((value, position) => ({
      value,
      position,
      id: feedIdSchema.safeParse(Object(value)[idField]).data ?? null,
    }))
    .reverse();
  const firstPositions = new Map(entries.map(({ id, position }) => [id, position]));

  let batch: Batch = [];
  let [characters, faulty] = [0, 0];
  for (const { value, position, id } of entries) {
    if (batch.length === BATCH.records || characters > BATCH.characters) {
      yield { section, batch };
      [batch, characters] = [[], 0];
    }
    const first = firstPositions.get(id);
    const record =
      id && first !== position
        ? new RecordFault(say('feed:record.repeatedId', { record: `${section}[${first}]` }))
        : orFault(() => read(value, position));
    if (record instanceof RecordFault) {
      if (++faulty > MAX_FAULTY)
        throw unreadable(
          say('feed:file.tooFaulty', { section, max: MAX_FAULTY, position, cause: record.message }),
        );
      batch.push({ position, id, fault: record.message });
    } else {
      batch.push(record);
      characters += record.columns.length;
    }
  }
  yield { section, batch };
}

/** All of an import that needs no database: checks a document's records and makes their rows. */
export function* prepareDocument(document: FeedDocument, city: City, stamp: Stamp): Generator<FeedPart> {
  const skip = (path: string, reason: string) => ({ skipped: { path, id: null, reason } });
  const unknown = Object.keys(document).filter((key) => !KNOWN_KEYS.has(key));
  for (const key of unknown.slice(0, MAX_UNKNOWN_KEYS))
    yield skip(key.slice(0, 100), say('feed:section.unknown', { sections: FEED_SECTIONS.join(', ') }));

  for (const section of FEED_SECTIONS) {
    const values = document[section];
    const { maxRecords: max = MAX_SECTION_RECORDS } = SECTION_RULES[section];
    if (values == null) continue;
    if (!Array.isArray(values)) yield skip(section, say('feed:section.notList'));
    else if (values.length > max)
      yield skip(section, say('feed:section.tooLong', { count: values.length, max }));
    else yield* batchesOf(section, values, city, stamp);
  }
}
