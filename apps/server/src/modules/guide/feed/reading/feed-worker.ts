// A thread that reads feeds, so that parsing and cleaning them hold up no request.
import type { City } from '@city-guide/contract/common/city';
import { speak, type Texts } from '@city-guide/contract/texts/translator';
import { parentPort } from 'node:worker_threads';
import { Problem } from '../../../../platform/problem';
import type { FeedKind } from '../../../../schema/guide';
import { prepareDocument, type FeedPart } from './prepare';
import { kindOfFeed, readFeed } from './read-feed';

export type ReaderTask = {
  bytes: Uint8Array;
  contentType?: string | null;
  kind?: FeedKind;
  city: City;
  texts: Texts;
  at: Date;
};
export type ReaderMessage = { kind: FeedKind } | { part: FeedPart } | { refusal: string } | 'done';

const tell = (message: ReaderMessage) => parentPort?.postMessage(message);

function read({ bytes, contentType, kind: statedKind, city, texts, at }: ReaderTask) {
  speak({ locale: city.locale, texts });
  const file = { bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), contentType };
  const kind = statedKind ?? kindOfFeed(file);
  tell({ kind });
  for (const part of prepareDocument(readFeed(kind, file, city), city, { isSample: false, at }))
    tell({ part });
  tell('done');
}

parentPort?.on('message', (task: ReaderTask) => {
  try {
    read(task);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    tell({ refusal: error.message });
  }
});
