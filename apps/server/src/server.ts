import { buildApp } from './app';
import { AREAS } from './areas/all';
import { openContext } from './open-context';
import { forgetOldActions } from './platform/allowance';
import type { Context } from './platform/context';
import { embeddedUpkeep } from './platform/database/upkeep';
import { openListener } from './platform/http/listener';
import { createScheduler } from './platform/jobs';
import { OperatorError } from './platform/problem';
import type { Settings } from './platform/settings';
import { storeValueOnce } from './platform/stored-values';

/** The demo lets anyone make members and ads, so its data and a real city's never mix. */
async function refuseOtherKindOfData({ db, settings }: Context) {
  const kind = settings.isDemo ? 'demo' : 'city';
  if ((await storeValueOnce(db, 'kind', kind)) === kind) return;
  const owner = settings.isDemo ? 'a real city, so the demo' : 'the demo, so a real city';
  throw new OperatorError(
    `This database belongs to ${owner} cannot use it. Set another DATA_DIR or DATABASE_URL.`,
  );
}

export async function startServer(settings: Settings) {
  const listener = await openListener(settings);
  const closers: (() => PromiseLike<unknown>)[] = [];
  async function stop() {
    await listener.drain();
    for (const close of closers) await close();
  }

  try {
    const { context, database } = await openContext(settings, listener.url);
    closers.unshift(database.close);
    await refuseOtherKindOfData(context);
    const notes: string[] = [];
    await database.exclusively(async () => {
      for (const area of AREAS) notes.push(...((await area.prepare?.(context)) ?? []));
    });

    const jobs = [embeddedUpkeep, forgetOldActions, ...AREAS.flatMap((area) => area.jobs ?? [])];
    const scheduler = createScheduler(context, jobs);
    const app = await buildApp(context, scheduler);
    await app.ready();
    closers.unshift(scheduler.stop, () => app.close());
    listener.serve(app.routing);
    scheduler.start();
    return { url: listener.url, notes, app, context, scheduler, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
