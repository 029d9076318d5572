import type { FeedSection } from '@city-guide/contract/guide/feed';
import type { ImportReport, SkippedRecord } from '@city-guide/contract/guide/import-report';
import type { Context } from '../../../platform/context';
import { say } from '../../../platform/texts';
import type { FeedKind } from '../../../schema/guide';
import { removeRows } from './content-store';
import { importSection, type Leaving } from './import-section';
import type { Batch, FeedPart } from './reading/prepare';
import { SECTION_TABLES } from './reading/sections';
import { planRemoval } from './removals';

const MAX_REPORTED = 1000;

export type HeldSection = { section: FeedSection; lost: number; total: number };

function sectionsOf(parts: FeedPart[]) {
  const sections = new Map<FeedSection, Batch[]>();
  for (const { section, batch } of parts.filter((part) => 'batch' in part)) {
    if (!sections.get(section)?.push(batch)) sections.set(section, [batch]);
  }
  return sections;
}

function reportOf(
  imported: number,
  skipped: SkippedRecord[],
  dropped: SkippedRecord[],
  held: HeldSection[],
): ImportReport {
  return {
    imported,
    skipped: skipped.slice(0, MAX_REPORTED),
    skippedCount: skipped.length,
    ...(dropped.length > 0 && { dropped: dropped.slice(0, MAX_REPORTED), droppedCount: dropped.length }),
    ...(held.length > 0 && { held: held.map(({ section }) => section) }),
    ...(imported === 0 && skipped.length > 0 && { failure: say('feed:file.nothingImported') }),
  };
}

/** Replaces each section that a feed has, and adds its news. The caller holds the import turn. */
export async function loadParts(
  context: Context,
  parts: FeedPart[],
  { kind, allowRemoval }: { kind: FeedKind; allowRemoval?: boolean },
) {
  const sections = sectionsOf(parts);
  const isEmpty = [...sections.values()].every(([first]) => first?.length === 0);

  const removals = new Map<FeedSection, string[]>();
  const held: HeldSection[] = [];
  for (const [section, batches] of sections) {
    const isAllFaulty = batches.every(
      (batch) => batch.length > 0 && batch.every((record) => 'fault' in record),
    );
    if (section === 'news' || isAllFaulty) continue;
    const { ids, isDrastic, ...counts } = await planRemoval(context, section, batches, removals);
    if (isDrastic && !allowRemoval) held.push({ section, ...counts });
    else removals.set(section, ids);
  }
  for (const { section } of held) sections.delete(section);
  // Removing an event would take its sessions along.
  if (held.some(({ section }) => section === 'sessions')) removals.delete('events');
  if (isEmpty && !allowRemoval) sections.clear();

  let imported = 0;
  let dropped: SkippedRecord[] = [];
  let skipped = [
    ...held.map(({ section, ...counts }) => ({
      path: section,
      id: null,
      reason: say('feed:section.held', counts),
    })),
    ...parts.flatMap((part) => ('skipped' in part ? part.skipped : [])),
  ];
  const leaving: Leaving = new Map();
  for (const [section, batches] of sections) {
    const result = await importSection(context, kind, section, batches, leaving);
    imported += result.imported;
    skipped = skipped.concat(result.skipped);
    dropped = dropped.concat(result.dropped);
    // A section in which every record is faulty is a broken export, not a wish to remove everything.
    if (result.imported === 0 && result.skipped.length > 0) continue;
    leaving.set(section, new Set(removals.get(section)));
  }
  // Last, or a session that passes from a removed event to another would be missing meanwhile, and look cancelled.
  for (const [section, ids] of leaving) await removeRows(context, SECTION_TABLES[section], [...ids]);
  return { report: reportOf(imported, skipped, dropped, held), held, loaded: [...leaving.keys()] };
}
