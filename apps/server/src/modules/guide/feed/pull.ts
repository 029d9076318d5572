import { MINUTE } from '@city-guide/contract/common/durations';
import type { Context } from '../../../platform/context';
import { Problem } from '../../../platform/problem';
import type { TimedTask } from '../../../platform/scheduler';
import type { Settings } from '../../../platform/settings';
import { say } from '../../../platform/texts';
import type { FeedKind } from '../../../schema/guide';
import { importFeed } from './import-feed';
import { feedTooLarge, MAX_FEED_BYTES } from './reading/limits';
import type { FeedFile } from './reading/read-feed';

export const PULL_SETTINGS = { provider: 'FEED_URL', news: 'NEWS_FEED_URL' } as const;

const pullFailed = (message: string) => new Problem(502, 'pull-failed', message);

async function readWithinLimit(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_FEED_BYTES) throw feedTooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** No message names the address, since it may hold a key. */
async function download(url: string, { FEED_TIMEOUT_SECONDS }: Settings): Promise<FeedFile> {
  const signal = AbortSignal.timeout(FEED_TIMEOUT_SECONDS * 1000);
  try {
    const response = await fetch(url, { signal, headers: { 'user-agent': 'CityGuide feed reader' } });
    if (!response.ok) throw pullFailed(say('feed:pull.status', { status: response.status }));
    return { bytes: await readWithinLimit(response), contentType: response.headers.get('content-type') };
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw pullFailed(
      signal.aborted
        ? say('feed:pull.timeout', { seconds: FEED_TIMEOUT_SECONDS })
        : say('feed:pull.unreachable'),
    );
  }
}

const pullTask = (kind: FeedKind): TimedTask => ({
  name: `pull-${kind}-feed`,
  everyMs: ({ settings }) => settings.FEED_PULL_MINUTES * MINUTE,
  async run(context) {
    const url = context.settings[PULL_SETTINGS[kind]];
    if (url) await importFeed(context, { kind, source: 'pull' }, () => download(url, context.settings));
  },
});

export const PULL_TASKS = [pullTask('provider'), pullTask('news')];

/** Makes the pulls due, so that an address corrected before a restart does not wait for the timer. */
export async function pullSoon({ db }: Context) {
  await db
    .deleteFrom('jobRuns')
    .where(
      'name',
      'in',
      PULL_TASKS.map((task) => task.name),
    )
    .execute();
}
