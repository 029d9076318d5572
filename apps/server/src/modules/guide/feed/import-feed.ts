import { FEED_SECTIONS } from '@city-guide/contract/guide/feed';
import type { ImportReport, SkippedRecord } from '@city-guide/contract/guide/import-report';
import type { Context } from '../../../platform/context';
import { toProblem } from '../../../platform/http/errors';
import { inTurn } from '../../../platform/locks';
import { say } from '../../../platform/texts';
import type { FeedKind, FeedSource } from '../../../schema/guide';
import { importSection } from './import-section';
import { kindOfFeed, readFeed, type FeedDocument, type FeedFile } from './read-feed';

const MAX_REPORTED = 1000;
const KNOWN_KEYS = new Set<string>(['$schema', 'version', ...FEED_SECTIONS]);

function sectionFaults(document: FeedDocument): SkippedRecord[] {
  const fault = (path: string, reason: string) => ({ path, id: null, reason });
  const unknown = Object.keys(document).filter((key) => !KNOWN_KEYS.has(key));
  const malformed = FEED_SECTIONS.filter((key) => document[key] != null && !Array.isArray(document[key]));
  return [
    ...unknown.map((key) =>
      fault(key.slice(0, 100), say('feed:section.unknown', { sections: FEED_SECTIONS.join(', ') })),
    ),
    ...malformed.map((key) => fault(key, say('feed:section.notList'))),
  ];
}

/** Loads a document's sections. The caller holds the import turn. */
export async function loadDocument(
  context: Context,
  document: FeedDocument,
  isSample = false,
): Promise<ImportReport> {
  const sections = FEED_SECTIONS.flatMap((section) => {
    const values = document[section];
    return Array.isArray(values) ? [{ section, values }] : [];
  });
  const isEmpty = sections.every(({ values }) => values.length === 0);
  const stamp = { isSample, at: context.clock.now() };
  let imported = 0;
  let skipped = sectionFaults(document);
  for (const { section, values } of isEmpty ? [] : sections) {
    const result = await importSection(context, section, values, stamp);
    imported += result.imported;
    skipped = skipped.concat(result.skipped);
  }
  return { imported, skipped: skipped.slice(0, MAX_REPORTED), skippedCount: skipped.length };
}

/** Fetches and imports a feed, and keeps the outcome, good or bad, for the back office. */
export async function importFeed(
  context: Context,
  { kind, source }: { kind: FeedKind; source: FeedSource },
  fetchFile: () => FeedFile | Promise<FeedFile>,
): Promise<ImportReport> {
  async function keepOutcome({ skipped, ...counts }: ImportReport, failure: string | null) {
    const outcome = {
      ...counts,
      source,
      failure,
      skipped: JSON.stringify(skipped),
      finishedAt: context.clock.now(),
    };
    await context.db
      .insertInto('feedImports')
      .values({ kind, ...outcome })
      .onConflict((conflict) => conflict.column('kind').doUpdateSet(outcome))
      .execute();
  }

  try {
    const document = readFeed(kind, await fetchFile());
    const report = await inTurn(context, 'import', () => loadDocument(context, document));
    await keepOutcome(report, null);
    return report;
  } catch (error) {
    if (error instanceof Error)
      await keepOutcome({ imported: 0, skipped: [], skippedCount: 0 }, toProblem(error).message);
    throw error;
  }
}

/** Imports a file of either kind. Throws a `Problem` whose message says why it cannot be read. */
export function importFeedFile(context: Context, bytes: Buffer, source: FeedSource = 'command') {
  return importFeed(context, { kind: kindOfFeed({ bytes }), source }, () => ({ bytes }));
}
