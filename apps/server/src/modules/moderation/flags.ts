import { foldedWords } from '@city-guide/contract/common/fold';
import type { Flag } from '@city-guide/contract/members/queue';
import type { Context } from '../../platform/context';
import { readStoredValue } from '../../platform/stored-values';
import { say } from '../../platform/texts';
import type { Post, PostKind } from '../members/posts/post-kind';
import { holdsLink, holdsPhone } from './contacts-in-text';
import { proposedVersion } from './kinds';
import { markFlagger } from './marks';

export const WORD_LIST = 'watched-words';

const spaced = (text: string) => ` ${foldedWords(text).join(' ')} `;

/** A listed word or phrase matches whole words, whatever their case and accents. */
export function textFlagger(watchedWords: string[], phoneRegion: string) {
  const watched = watchedWords
    .map((word) => ({ word, folded: spaced(word) }))
    .filter(({ folded }) => folded.trim());
  return (text: string): Flag[] => {
    const words = spaced(text);
    const flags = watched
      .filter(({ folded }) => words.includes(folded))
      .map(({ word }): Flag => ({ code: 'listed-word', text: say('moderation:flag.word', { word }) }));
    if (holdsLink(text, phoneRegion)) flags.push({ code: 'link-in-text', text: say('moderation:flag.link') });
    if (holdsPhone(text, phoneRegion))
      flags.push({ code: 'phone-in-text', text: say('moderation:flag.phone') });
    return flags;
  };
}

export const readWordList = async ({ db }: Context) =>
  ((await readStoredValue(db, WORD_LIST)) ?? '').split('\n').filter(Boolean);

/** Each post with the hints about its version that is up for review. */
export async function withFlags(context: Context, kind: PostKind, posts: Post[]) {
  const inText = textFlagger(await readWordList(context), context.settings.city.phoneRegion);
  const fromMarks = await markFlagger(context, posts);
  const ofKind = await kind.flags?.(
    posts.map(({ id }) => id),
    context,
  );
  return posts.map((post) => {
    const { title, text } = proposedVersion(post);
    return {
      post,
      flags: [...inText(`${title}\n${text}`), ...fromMarks(post), ...(ofKind?.get(post.id) ?? [])],
    };
  });
}
