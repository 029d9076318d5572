// The last feed that would have removed too much, kept until a moderator lets it through or a later one replaces it.
import type { FeedSection } from '@city-guide/contract/guide/feed';
import { createHash } from 'node:crypto';
import type { Context } from '../../../platform/context';
import { tidyIfBehind } from '../../../platform/database/upkeep';
import { readStoredValue, writeStoredValue } from '../../../platform/stored-values';
import type { Db } from '../../../schema/tables';
import type { HeldSection } from './load-parts';
import type { FeedFile } from './reading/read-feed';

const HOLD = 'held-feed';
const PART_BYTES = 256 * 1024;

/** `digest` names the file, so that a moderator lets through only the one that they were shown. */
export type Hold = {
  digest: string;
  at: string;
  contentType?: string | null;
  parts: number;
  sections: HeldSection[];
};

export async function readHold(db: Db): Promise<Hold | undefined> {
  const stored = await readStoredValue(db, HOLD);
  return stored ? JSON.parse(stored) : undefined;
}

export async function readHeldFile(db: Db, { parts, contentType }: Hold): Promise<FeedFile> {
  const pieces: Buffer[] = [];
  for (let position = 0; position < parts; position++) {
    const part = db.selectFrom('heldFeedParts').select('bytes').where('position', '=', position);
    pieces.push((await part.executeTakeFirstOrThrow()).bytes);
  }
  return { bytes: Buffer.concat(pieces), contentType };
}

async function dropHold(db: Db) {
  await writeStoredValue(db, HOLD, '');
  for (const { position } of await db.selectFrom('heldFeedParts').select('position').execute())
    await db.deleteFrom('heldFeedParts').where('position', '=', position).execute();
}

export async function holdFeed(context: Context, { bytes, contentType }: FeedFile, sections: HeldSection[]) {
  const { db, clock } = context;
  await dropHold(db);
  const parts = Math.ceil(bytes.length / PART_BYTES);
  const hash = createHash('sha256');
  for (let position = 0; position < parts; position++) {
    const part = bytes.subarray(position * PART_BYTES, (position + 1) * PART_BYTES);
    hash.update(part);
    await db.insertInto('heldFeedParts').values({ position, bytes: part }).execute();
    await tidyIfBehind(context);
  }
  const hold: Hold = {
    digest: hash.digest('hex'),
    at: clock.now().toISOString(),
    contentType,
    parts,
    sections,
  };
  await writeStoredValue(db, HOLD, JSON.stringify(hold));
}

/** Sections that have been loaded since are no longer held. */
export async function settleHold(db: Db, loaded: FeedSection[]) {
  const hold = await readHold(db);
  if (!hold) return;
  const sections = hold.sections.filter(({ section }) => !loaded.includes(section));
  if (sections.length === 0) await dropHold(db);
  else await writeStoredValue(db, HOLD, JSON.stringify({ ...hold, sections }));
}
