import { SECOND } from '@city-guide/contract/common/durations';
import { sql, type SqlBool } from 'kysely';
import phash from 'sharp-phash';
import type { TimedTask } from '../../../platform/scheduler';
import type { Db } from '../../../schema/tables';
import { photoKeys } from './addresses';

/** The indexed parts of a fingerprint. Of two that differ in five bits or fewer, one part differs in one bit at most. */
const BANDS = [
  { from: 0, bits: 22 },
  { from: 22, bits: 21 },
  { from: 43, bits: 21 },
];
const MOST_DIFFERENT_BITS = 2 * BANDS.length - 1;

const CATCH_UP_MS = 5 * SECOND;

const withinOneBit = (bits: string) => [
  bits,
  ...[...bits].map((bit, at) => bits.slice(0, at) + (bit === '0' ? '1' : '0') + bits.slice(at + 1)),
];

/** Compares a photo with all others once, so that its copies are later found by an equal `likeness`. */
export async function compareWithOthers(db: Db, thumb: Buffer) {
  const fingerprint = await phash(thumb);
  const distance = sql<number>`bit_count(fingerprint # ${fingerprint}::text::bit(64))`;
  const sharesBand = BANDS.map(
    ({ from, bits }) => sql<SqlBool>`substring(fingerprint, ${sql.lit(from + 1)}, ${sql.lit(bits)})
      = any(${withinOneBit(fingerprint.slice(from, from + bits))}::bit(${sql.lit(bits)})[])`,
  );
  const nearest = await db
    .selectFrom('photos')
    .select('likeness')
    .where((eb) => eb.or(sharesBand))
    .where(distance, '<=', MOST_DIFFERENT_BITS)
    .orderBy(distance)
    .limit(1)
    .executeTakeFirst();
  return { fingerprint, likeness: nearest?.likeness ?? BigInt(`0b${fingerprint}`).toString(36) };
}

/** Works through the photos that an earlier release stored without a fingerprint. */
export const compareEarlierPhotos: TimedTask = {
  name: 'compare-earlier-photos',
  everyMs: 20 * SECOND,
  async run({ db, photos, log }) {
    for (const end = performance.now() + CATCH_UP_MS; performance.now() < end;) {
      const photo = await db
        .selectFrom('photos')
        .select('id')
        .where('likeness', 'is', null)
        .limit(1)
        .executeTakeFirst();
      if (!photo) return;
      const thumb = await photos.get(photoKeys(photo.id).thumb);
      const compared =
        thumb &&
        (await compareWithOthers(db, thumb).catch((err) =>
          log.warn({ err }, 'A stored photo could not be compared'),
        ));
      // One without a readable file is like no other, and is not tried again.
      await db
        .updateTable('photos')
        .set(compared ?? { likeness: photo.id })
        .where('id', '=', photo.id)
        .execute();
    }
  },
};
