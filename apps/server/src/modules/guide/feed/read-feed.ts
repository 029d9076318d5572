import { decodeBuffer } from 'encoding-sniffer';
import { z } from 'zod';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { FeedKind } from '../../../schema/guide';
import { storiesOfNewsFeed } from './news-feed';

export const MAX_FEED_MEGABYTES = 32;
export const MAX_FEED_BYTES = MAX_FEED_MEGABYTES * 1024 * 1024;

export type FeedFile = { bytes: Buffer; contentType?: string | null };
export type FeedDocument = Record<string, unknown>;

const envelopeSchema = z.looseObject({ version: z.literal([1, '1']) });

export const feedTooLarge = () =>
  new Problem(413, 'too-large', say('feed:file.tooLarge', { megabytes: MAX_FEED_MEGABYTES }));

const unreadable = (message: string) => new Problem(400, 'unreadable-feed', message);
// A parser quotes the input, which may hold characters that cannot be stored.
const causeOf = (error: unknown) =>
  (error instanceof Error ? error.message : '').slice(0, 200).replace(/\p{C}/gu, ' ');

function textOf({ bytes, contentType }: FeedFile): string {
  const charset = /charset="?([\w-]+)/i.exec(contentType ?? '')?.[1];
  return decodeBuffer(bytes, { defaultEncoding: 'utf-8', transportLayerEncodingLabel: charset });
}

/** The provider's document is JSON that starts with an object and is not a JSON Feed. */
export function kindOfFeed(file: FeedFile): FeedKind {
  const text = textOf(file);
  return /^\s*\{/.test(text) && !/"version"\s*:\s*"http/.test(text) ? 'provider' : 'news';
}

function parseAs<Parsed>(kind: FeedKind, parse: (text: string) => Parsed, file: FeedFile): Parsed {
  try {
    return parse(textOf(file));
  } catch (error) {
    throw unreadable(say(`feed:file.unreadable.${kind}`, { cause: causeOf(error) }));
  }
}

/** A feed's sections, their records still unchecked. Refuses a feed that cannot be read as a whole. */
export function readFeed(kind: FeedKind, file: FeedFile): FeedDocument {
  if (file.bytes.length > MAX_FEED_BYTES) throw feedTooLarge();
  if (file.bytes.length === 0) throw unreadable(say('feed:file.empty'));
  if (kind === 'news') return { news: parseAs(kind, storiesOfNewsFeed, file) };
  const { data } = envelopeSchema.safeParse(parseAs<unknown>(kind, JSON.parse, file));
  if (!data) throw unreadable(say('feed:file.noVersion'));
  return data;
}
