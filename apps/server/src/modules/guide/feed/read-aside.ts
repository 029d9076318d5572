import { SECOND } from '@city-guide/contract/common/durations';
import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { packagePath } from '../../../platform/paths';
import { say } from '../../../platform/texts';
import type { FeedKind } from '../../../schema/guide';
import type { ReaderMessage, ReaderTask } from './reading/feed-worker';
import { feedTooLarge, MAX_FEED_BYTES, unreadable } from './reading/limits';
import type { FeedPart } from './reading/prepare';

const SCRIPT = packagePath('dist', 'feed-worker.js');
const MAX_SECONDS = 120;
const MAX_HEAP_MEGABYTES = 1024;
/** Rows can be far longer than their feed, as when each short link is resolved against a long address. */
const MAX_ROW_CHARACTERS = 8 * MAX_FEED_BYTES;

const SPARE = { ms: 10 * SECOND, maxFeedBytes: 1024 * 1024 };

const tooHeavy = () => unreadable(say('feed:file.tooHeavy', { megabytes: MAX_HEAP_MEGABYTES }));

const lengthOf = (part: FeedPart) =>
  'batch' in part
    ? part.batch.reduce((sum, record) => sum + ('columns' in record ? record.columns.length : 0), 0)
    : 0;

let spare: { worker: Worker; expiry: NodeJS.Timeout } | undefined;

function takeWorker(): Worker {
  const resourceLimits = { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES };
  const worker = spare?.worker ?? new Worker(SCRIPT, { execArgv: [], resourceLimits });
  clearTimeout(spare?.expiry);
  spare = undefined;
  worker.ref();
  return worker;
}

/** Starting a thread takes longer than reading a small feed, so it waits a little for the next one. */
function keepAsSpare(worker: Worker) {
  worker.unref();
  spare = { worker, expiry: setTimeout(() => takeWorker().terminate(), SPARE.ms).unref() };
}

/** Reads a feed to its end in a thread of its own. `onKind` is told its kind even if it is then refused. */
export async function readAside(task: ReaderTask, onKind?: (kind: FeedKind) => void): Promise<FeedPart[]> {
  if (task.bytes.length > MAX_FEED_BYTES) throw feedTooLarge();
  const worker = takeWorker();
  worker.postMessage(task);
  const signal = AbortSignal.timeout(MAX_SECONDS * SECOND);
  const parts: FeedPart[] = [];
  let characters = 0;
  try {
    for await (const event of on(worker, 'message', { signal })) {
      const message: ReaderMessage = event[0];
      if (message === 'done') break;
      if ('refusal' in message) throw unreadable(message.refusal);
      if ('kind' in message) onKind?.(message.kind);
      else if ((characters += lengthOf(message.part)) > MAX_ROW_CHARACTERS) throw tooHeavy();
      else parts.push(message.part);
    }
    if (spare || task.bytes.length > SPARE.maxFeedBytes) await worker.terminate();
    else keepAsSpare(worker);
    return parts;
  } catch (error) {
    await worker.terminate();
    if (signal.aborted) throw unreadable(say('feed:file.tooSlow', { seconds: MAX_SECONDS }));
    throw Object(error).code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooHeavy() : error;
  }
}
