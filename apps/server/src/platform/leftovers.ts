import { HOUR, MINUTE } from '@city-guide/contract/common/durations';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from './context';
import { removePartials, unlessMissing } from './durable-files';
import { photoFolder } from './paths';
import type { TimedTask } from './scheduler';

/** Removes what a killed process had half written in `DATA_DIR`. */
export const sweepLeftovers: TimedTask = {
  name: 'sweep-leftovers',
  everyMs: HOUR,
  async run({ settings }) {
    // With a database server, another process may be writing here right now.
    const before = settings.DATABASE_URL ? Date.now() - MINUTE : performance.timeOrigin;
    const photos = photoFolder(settings.DATA_DIR);
    const entries = (await readdir(photos, { withFileTypes: true }).catch(unlessMissing)) ?? [];
    const shelves = entries.filter((entry) => entry.isDirectory() && entry.name !== 'lost+found');
    for (const folder of [settings.DATA_DIR, ...shelves.map(({ name }) => join(photos, name))])
      await removePartials(folder, { before });
  },
};

/** A start may follow a kill, so the sweep is due at once. It runs in the background, since photos are many. */
export async function sweepSoon({ db }: Context) {
  await db.deleteFrom('jobRuns').where('name', '=', sweepLeftovers.name).execute();
}
