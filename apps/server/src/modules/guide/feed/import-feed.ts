import { FEED_SECTIONS, type FeedSection } from '@city-guide/contract/guide/feed';
import type { ImportReport } from '@city-guide/contract/guide/import-report';
import type { Context } from '../../../platform/context';
import { toProblem } from '../../../platform/http/errors';
import { inTurn } from '../../../platform/locks';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { FeedKind, FeedSource } from '../../../schema/guide';
import { recordAction } from '../../members/audit/trail';
import { holdFeed, readHeldFile, readHold, settleHold } from './held-feed';
import { loadParts } from './load-parts';
import { readAside } from './read-aside';
import type { FeedFile } from './reading/read-feed';
import { REFERENCES } from './reading/sections';

type ImportOptions = {
  source: FeedSource;
  /** Left out, the file's content tells. */
  kind?: FeedKind;
  allowRemoval?: boolean;
  /** A moderator's import is audited. One by the key, the timer or the command is only if it may remove more. */
  moderatorId?: string;
};

async function keepOutcome({ db, clock }: Context, kind: FeedKind, source: FeedSource, report: ImportReport) {
  const { imported, skipped, skippedCount, dropped = [], droppedCount = 0, failure = null } = report;
  const outcome = {
    source,
    finishedAt: clock.now(),
    imported,
    skipped: JSON.stringify(skipped),
    skippedCount,
    dropped: JSON.stringify(dropped),
    droppedCount,
    failure,
  };
  await db
    .insertInto('feedImports')
    .values({ kind, ...outcome })
    .onConflict((conflict) => conflict.column('kind').doUpdateSet(outcome))
    .execute();
}

const taskFor = ({ settings, clock }: Context, file: FeedFile, kind?: FeedKind) => ({
  ...file,
  kind,
  city: settings.city,
  texts: settings.texts,
  at: clock.now(),
});

/**
 * Fetches and imports a feed, and keeps the outcome, good or bad, for the back office. Throws a `Problem` whose
 * message says why a feed cannot be read.
 */
export async function importFeed(
  context: Context,
  { source, kind: statedKind, allowRemoval, moderatorId }: ImportOptions,
  fetchFile: () => FeedFile | Promise<FeedFile>,
): Promise<ImportReport> {
  let kind = statedKind ?? 'provider';
  try {
    const file = await fetchFile();
    return await inTurn(context, 'import', async () => {
      const parts = await readAside(taskFor(context, file, statedKind), (found) => (kind = found));
      const { report, held, loaded } = await loadParts(context, parts, { kind, allowRemoval });
      await (held.length > 0 ? holdFeed(context, file, held) : settleHold(context.db, loaded));
      await keepOutcome(context, kind, source, report);
      if (moderatorId || allowRemoval) {
        const detail = say('office:feed.counts', { imported: report.imported, skipped: report.skippedCount });
        await recordAction(context.db, {
          at: context.clock.now(),
          action: 'feed-import',
          moderatorId,
          detail,
        });
      }
      return report;
    });
  } catch (error) {
    const nothing = { imported: 0, skipped: [], skippedCount: 0 };
    if (error instanceof Error)
      await keepOutcome(context, kind, source, { ...nothing, failure: toProblem(error).message });
    throw error;
  }
}

/** Refuses an import that loaded nothing, with its report in the problem's body. */
export function refuseFailure(report: ImportReport) {
  if (report.failure)
    throw Object.assign(new Problem(400, 'nothing-imported', report.failure), { extensions: report });
}

/** The held sections, and those whose records may have been skipped or spared because of them. */
function affectedBy(held: FeedSection[]) {
  const affected = new Set(held);
  if (affected.has('sessions')) affected.add('events');
  for (const section of FEED_SECTIONS) {
    const referred = REFERENCES[section]?.section;
    if (referred && affected.has(referred)) affected.add(section);
  }
  return affected;
}

/** Imports what was held back of the feed with this digest. */
export function allowHeldRemoval(
  context: Context,
  digest: string,
  moderatorId: string,
): Promise<ImportReport> {
  const { db, clock } = context;
  return inTurn(context, 'import', async () => {
    const hold = await readHold(db);
    if (hold?.digest !== digest) throw new Problem(409, 'not-held', say('feed:file.notHeld'));
    const held = hold.sections.map(({ section }) => section);
    const affected = affectedBy(held);
    const whole = await readAside(taskFor(context, await readHeldFile(db, hold), 'provider'));
    const parts = whole.filter((part) => 'section' in part && affected.has(part.section));
    await recordAction(db, {
      at: clock.now(),
      action: 'allow-removal',
      moderatorId,
      subject: held.join(', '),
    });
    const { report } = await loadParts(context, parts, { kind: 'provider', allowRemoval: true });
    await settleHold(db, held);
    await keepOutcome(context, 'provider', 'upload', report);
    return report;
  });
}
