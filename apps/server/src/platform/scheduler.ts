import { MINUTE } from '@city-guide/contract/common/durations';
import { shifted } from './clock';
import type { Context } from './context';

/** Timed work. A run may be cut short or overlap a slow earlier one, so it must be safe to repeat. */
export type TimedTask = {
  name: string;
  everyMs: number | ((context: Context) => number);
  run: (context: Context) => Promise<unknown>;
};

/** Of several processes, only the one that moves the task's row gets to run it. */
async function claim(context: Context, task: TimedTask): Promise<boolean> {
  const now = context.clock.now();
  const everyMs = typeof task.everyMs === 'number' ? task.everyMs : task.everyMs(context);
  const claimed = await context.db
    .insertInto('jobRuns')
    .values({ name: task.name, startedAt: now })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ startedAt: now })
        .where((eb) =>
          eb('jobRuns.startedAt', '<=', shifted(now, -everyMs)).or(
            'jobRuns.startedAt',
            '>',
            shifted(now, everyMs),
          ),
        ),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

export function createScheduler(context: Context, tasks: TimedTask[]) {
  const running = new Map<TimedTask, Promise<void>>();
  let timer: NodeJS.Timeout | undefined;

  async function runIfDue(task: TimedTask) {
    try {
      if (await claim(context, task)) await task.run(context);
    } catch (err) {
      context.log.error({ err }, `The task ${task.name} failed`);
    } finally {
      running.delete(task);
    }
  }

  function startDue() {
    for (const task of tasks) if (!running.has(task)) running.set(task, runIfDue(task));
  }

  const settled = () => Promise.all(running.values());

  return {
    start() {
      startDue();
      timer = setInterval(startDue, MINUTE / 2);
    },
    /** Runs all that is due by the clock as it stands now, and waits for it. */
    async runDue() {
      await settled();
      startDue();
      await settled();
    },
    async stop() {
      clearInterval(timer);
      await settled();
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
