import { buildApp } from './app';
import { AREAS } from './areas/all';
import { adoptDatabase, openContext } from './open-context';
import { forgetOldActions } from './platform/allowance';
import { embeddedUpkeep } from './platform/database/upkeep';
import { openListener } from './platform/http/listener';
import { createScheduler } from './platform/jobs';
import type { Settings } from './platform/settings';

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
    const notes: string[] = [];
    await database.exclusively(async () => {
      await adoptDatabase(context);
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
