import type { City } from '@city-guide/contract/common/city';
import { decodeBuffer, getEncoding } from 'encoding-sniffer';
import { isUtf8 } from 'node:buffer';
import { z } from 'zod';
import { Problem } from '../../../../platform/problem';
import { say } from '../../../../platform/texts';
import type { FeedKind } from '../../../../schema/guide';
import { checkJsonShape, checkXmlShape, unreadable } from './limits';
import { storiesOfNewsFeed } from './news-feed';

export type FeedFile = { bytes: Buffer; contentType?: string | null };
export type FeedDocument = Record<string, unknown>;

const envelopeSchema = z.looseObject({ version: z.literal([1, '1']) });

// A parser quotes the input, which may hold characters that cannot be stored.
const causeOf = (error: unknown) =>
  (error instanceof Error ? error.message : '').slice(0, 200).replace(/\p{C}/gu, ' ');

const encodingHints = ({ contentType }: FeedFile) => ({
  defaultEncoding: 'UTF-8',
  transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType ?? '')?.[1],
});

const textOf = (file: FeedFile) => decodeBuffer(file.bytes, encodingHints(file));
const isJson = (text: string) => /^\s*[{[]/.test(text);

/** The provider's document is JSON that is not a JSON Feed. */
export function kindOfFeed(file: FeedFile): FeedKind {
  const text = textOf(file);
  return isJson(text) && !/"version"\s*:\s*"http/.test(text) ? 'provider' : 'news';
}

function parse(kind: FeedKind, text: string, city: City): FeedDocument {
  if (kind === 'provider' || isJson(text)) checkJsonShape(text, kind === 'news');
  else checkXmlShape(text);
  if (kind === 'news') return { news: storiesOfNewsFeed(text, city) };
  const { data } = envelopeSchema.safeParse(JSON.parse(text));
  if (!data) throw unreadable(say('feed:file.noVersion'));
  return data;
}

/** A feed's sections, their records still unchecked. Refuses a feed that cannot be read as a whole. */
export function readFeed(kind: FeedKind, file: FeedFile, city: City): FeedDocument {
  if (file.bytes.length === 0) throw unreadable(say('feed:file.empty'));
  const text = textOf(file);
  if (getEncoding(file.bytes, encodingHints(file)) === 'UTF-8' && !isUtf8(file.bytes)) {
    const line = text.slice(0, text.indexOf('\ufffd')).split('\n').length;
    throw unreadable(say('feed:file.notUtf8', { line }));
  }
  try {
    return parse(kind, text, city);
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw unreadable(say(`feed:file.unreadable.${kind}`, { cause: causeOf(error) }));
  }
}
