import { foldedWords } from '@city-guide/contract/common/fold';
import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js/min';
import type { Context } from '../../platform/context';
import { readStoredValue } from '../../platform/stored-values';
import { say } from '../../platform/texts';
import type { Post, PostKind } from '../members/posts/post-kind';

export const WORD_LIST = 'watched-words';

const LINK =
  /https?:\/\/|www\.|[\p{L}\d]\.(com|net|org|info|biz|io|me|ly|eu|ie|uk|ru|xyz|shop|app)(?![\p{L}\d])|[\p{L}\d]\.[a-z]{2,6}\/\w|\w@\w+\.\w/iu;

/** A span of years has as many digits as a local number. */
const YEARS = /\b(19|20)\d\d ?[-–/] ?(19|20)\d\d\b/g;

const spaced = (text: string) => ` ${foldedWords(text).join(' ')} `;

/** A listed word or phrase matches whole words, whatever their case and accents. */
export function textFlags(text: string, watchedWords: string[], phoneRegion: string): string[] {
  const words = spaced(text);
  const watched = watchedWords.filter((entry) => spaced(entry).trim() && words.includes(spaced(entry)));
  return [
    ...watched.map((entry) => say('moderation:flag.word', { word: entry })),
    ...(LINK.test(text) ? [say('moderation:flag.link')] : []),
    ...(findPhoneNumbersInText(text.replace(YEARS, ''), phoneRegion as CountryCode).length > 0
      ? [say('moderation:flag.phone')]
      : []),
  ];
}

export const readWordList = async ({ db }: Context) =>
  ((await readStoredValue(db, WORD_LIST)) ?? '').split('\n').filter(Boolean);

/** Hints about the version that is up for review. They decide nothing. */
export async function flagsOf(
  context: Context,
  kind: PostKind,
  post: Post,
  words: string[],
): Promise<string[]> {
  const { title, text } = post.waiting?.edit ?? post;
  const common = textFlags(`${title}\n${text}`, words, context.settings.city.phoneRegion);
  return [...common, ...((await kind.flags?.(post.id, context)) ?? [])];
}
