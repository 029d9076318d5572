import { adoptDatabase, openContext } from './open-context';
import { openListener } from './platform/http/listener';
import { inTurn } from './platform/locks';
import { createScheduler } from './platform/scheduler';
import type { Settings } from './platform/settings';
import { rememberCity } from './platform/stored-city';

export async function startServer(settings: Settings) {
  const listener = await openListener(settings);
  const closers: (() => PromiseLike<unknown>)[] = [];
  async function stop() {
    await listener.drain();
    for (const close of closers) await close();
  }

  try {
    // The application's code takes as long to load as the embedded database to open.
    const [{ context, database }, { buildApp, MODULES }] = await Promise.all([
      openContext(settings, listener.url),
      import('./app'),
    ]);
    closers.unshift(database.close);
    const notes: string[] = [];
    await inTurn(context, 'start', async () => {
      await adoptDatabase(context);
      await rememberCity(context);
      for (const prepare of MODULES.flatMap((module) => module.prepare ?? []))
        notes.push(...((await prepare(context)) ?? []));
    });

    const tasks = MODULES.flatMap((module) => module.tasks ?? []);
    const scheduler = createScheduler(context, tasks);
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
