// What offenders used is remembered as keyed hashes, so that it is known again after they delete it.
import { foldedWords } from '@city-guide/contract/common/fold';
import type { Flag } from '@city-guide/contract/members/queue';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/bulk';
import { keyedHash } from '../../platform/keyed-hash';
import { readStoredValue, writeStoredValue } from '../../platform/stored-values';
import { say } from '../../platform/texts';
import type { Db } from '../../schema/tables';
import type { Post } from '../members/posts/post-kind';
import { allPhones, kindOf, proposedVersion } from './kinds';

const EARLIER_MARKED = 'earlier-offences-marked';

/** Many sellers write the same short text, so that is known again only from the same author. */
const TELLING_LENGTH = 60;

function textHash(context: Context, { authorId, title, text }: Post) {
  const words = foldedWords(`${title} ${text}`).join(' ');
  return keyedHash(context, 'text', words.length < TELLING_LENGTH ? `${authorId} ${words}` : words);
}

const phoneHash = (context: Context, phone = '') => keyedHash(context, 'phone', phone);

export async function markTakeDown(context: Context, db: Db, post: Post) {
  const source = { memberId: post.authorId, postId: post.id };
  const text = { ...source, kind: 'removed-text', hash: textHash(context, post) } as const;
  const phone = { ...source, kind: 'removed-phone', hash: phoneHash(context, post.phone) } as const;
  await db
    .insertInto('marks')
    .values(post.phone ? [text, phone] : text)
    .execute();
}

/** A post that was put right no longer counts against its phone. */
export const unmarkPhoneOf = (db: Db, postId: string) =>
  db.deleteFrom('marks').where('postId', '=', postId).where('kind', '=', 'removed-phone').execute();

export async function markStanding(context: Context, db: Db, memberId: string, isBanned: boolean) {
  const mark = { memberId, kind: 'banned-phone' } as const;
  if (!isBanned)
    return void (await db
      .deleteFrom('marks')
      .where((eb) => eb.and(mark))
      .execute());
  for (const { phone } of await allPhones(db)
    .select('phone')
    .distinct()
    .where('authorId', '=', memberId)
    .execute())
    await db
      .insertInto('marks')
      .values({ ...mark, hash: phoneHash(context, phone) })
      .execute();
}

/** Once, for the bans and take-downs of a release that kept no marks. */
export async function markEarlierOffences(context: Context) {
  const { db } = context;
  if (await readStoredValue(db, EARLIER_MARKED)) return;
  for (const { id } of await db
    .selectFrom('members')
    .select('id')
    .where('bannedAt', 'is not', null)
    .execute())
    await markStanding(context, db, id, true);
  const removals = db
    .selectFrom('auditTrail')
    .select(['targetType', 'targetId'])
    .distinct()
    .where('action', '=', 'take-down');
  for (const { targetType, targetId } of await removals.execute()) {
    const [post] = targetType && targetId ? await kindOf(targetType).find([targetId], context) : [];
    if (post && !post.isPublic) await markTakeDown(context, db, post);
  }
  await writeStoredValue(db, EARLIER_MARKED, 'yes');
}

/** Reads the marks that concern these posts, and tells each one's flags. */
export async function markFlagger(context: Context, posts: Post[]) {
  const hashes = new Map(
    posts.map((post) => {
      const version = { ...post, ...proposedVersion(post) };
      return [post.id, [textHash(context, version), phoneHash(context, version.phone)]];
    }),
  );
  const marks = await context.db
    .selectFrom('marks')
    .selectAll()
    .where((eb) =>
      eb('hash', '=', anyOf([...hashes.values()].flat())).or('postId', '=', anyOf([...hashes.keys()])),
    )
    .orderBy('kind')
    .execute();

  return ({ id, authorId, isPublic, waiting }: Post): Flag[] => {
    const matches = marks.filter(({ hash, postId }) => postId === id || hashes.get(id)?.includes(hash));
    const phone = matches.find(({ kind, memberId }) => kind !== 'removed-text' && memberId !== authorId);
    const flags: Flag[] = [];
    if (phone)
      flags.push({
        code: 'known-phone',
        text: say(`moderation:flag.${phone.kind === 'banned-phone' ? 'bannedPhone' : 'removedPhone'}`),
      });
    if ((isPublic || waiting) && matches.some(({ kind }) => kind === 'removed-text'))
      flags.push({ code: 'taken-down-before', text: say('moderation:flag.takenDownBefore') });
    return flags;
  };
}
