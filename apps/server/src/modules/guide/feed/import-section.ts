import type { FeedSection } from '@city-guide/contract/guide/feed';
import type { SkippedRecord } from '@city-guide/contract/guide/import-report';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../../platform/context';
import { say } from '../../../platform/texts';
import type { FeedKind } from '../../../schema/guide';
import type { Db } from '../../../schema/tables';
import { existingAmong, writeRows } from './content-store';
import type { Batch } from './reading/prepare';
import { REFERENCES, SECTION_TABLES } from './reading/sections';
import { mergeTwins } from './story-twins';

/** For each section that has been written, the ids that the import will remove at its end. */
export type Leaving = Map<FeedSection, Set<string>>;

async function checkReferences(db: Db, section: FeedSection, batch: Batch, leaving: Leaving): Promise<Batch> {
  const reference = REFERENCES[section];
  if (!reference) return batch;
  const wanted = batch.flatMap((record) => ('fault' in record ? [] : (record.refersTo ?? [])));
  const known = await existingAmong(db, SECTION_TABLES[reference.section], wanted);
  return batch.map((record) => {
    if ('fault' in record) return record;
    const { position, id, refersTo = '' } = record;
    if (known.has(refersTo) && !leaving.get(reference.section)?.has(refersTo)) return record;
    return { position, id, fault: say('feed:record.unknownId', { ...reference, id: refersTo }) };
  });
}

/** Writes a section's sound records batch by batch, and lists the faults in the feed's order. */
export async function importSection(
  context: Context,
  kind: FeedKind,
  section: FeedSection,
  batches: Batch[],
  leaving: Leaving,
) {
  const { db } = context;
  const skipped: SkippedRecord[] = [];
  const dropped: SkippedRecord[] = [];
  let imported = 0;
  for (const unchecked of batches) {
    const batch = await checkReferences(db, section, unchecked, leaving);
    for (const record of batch) {
      const place = { path: `${section}[${record.position}]`, id: record.id };
      if ('fault' in record) skipped.push({ ...place, reason: record.fault });
      else if (record.dropped.length > 0) dropped.push({ ...place, reason: record.dropped.join('; ') });
    }
    const ready = batch.filter((record) => 'columns' in record);
    imported += ready.length;
    // With nothing to write, requests would get no turn between batches.
    if (ready.length === 0) await setImmediate();
    else
      await writeRows(
        context,
        SECTION_TABLES[section],
        kind === 'news' ? await mergeTwins(db, ready) : ready,
      );
  }
  return { imported, skipped: skipped.reverse(), dropped: dropped.reverse() };
}
