import { MINUTE, shifted } from './clock';
import type { Context } from './context';

/** Timed work. A run may be cut short or overlap a slow earlier one, so it must be safe to repeat. */
export type Job = {
  name: string;
  everyMs: number | ((context: Context) => number);
  run: (context: Context) => Promise<unknown>;
};

/** Of several processes, only the one that moves the job's row gets to run it. */
async function claim(context: Context, job: Job): Promise<boolean> {
  const now = context.clock.now();
  const everyMs = typeof job.everyMs === 'number' ? job.everyMs : job.everyMs(context);
  const claimed = await context.db
    .insertInto('jobRuns')
    .values({ name: job.name, startedAt: now })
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

export function createScheduler(context: Context, jobs: Job[]) {
  const running = new Map<Job, Promise<void>>();
  let timer: NodeJS.Timeout | undefined;

  async function runIfDue(job: Job) {
    try {
      if (await claim(context, job)) await job.run(context);
    } catch (err) {
      context.log.error({ err }, `The job ${job.name} failed`);
    } finally {
      running.delete(job);
    }
  }

  function startDue() {
    for (const job of jobs) if (!running.has(job)) running.set(job, runIfDue(job));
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
