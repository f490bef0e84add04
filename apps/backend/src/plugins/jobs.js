import { MINUTE, SECOND, after } from '@battigia/rules';
import fp from 'fastify-plugin';
import PQueue from 'p-queue';

const SWEEP_INTERVAL = SECOND;

// A claimed row falls due again after this long, so a server that dies loses no work.
const LEASE = MINUTE;

async function claimDueRows({ db, clock }, table, limit) {
  const now = clock.now();
  const rows = await db
    .with('due', (query) =>
      query
        .selectFrom(table)
        .select('id')
        .where('nextTryAt', '<=', now)
        .orderBy('nextTryAt')
        .limit(limit)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .updateTable(table)
    .set({ nextTryAt: after(now, LEASE) })
    .where('id', 'in', (eb) => eb.selectFrom('due').select('id'))
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

/** Each job has a queue of its own, so a slow gateway never holds up the mail. */
function createWorker(services, { name, table, every = 0, concurrency = 1, run }, stopSignal) {
  const queue = new PQueue({ concurrency });
  const underWay = new Set();
  const report = (err) => services.log.error({ err, job: name }, 'job failed');
  let sweeping;
  let lastRun = 0;

  function enqueue(id) {
    if (underWay.has(id)) return;
    underWay.add(id);
    queue.add(async () => {
      await run(services, id).catch(report);
      underWay.delete(id);
    });
  }

  async function startDueRows() {
    let claimed = 0;
    while (!stopSignal.aborted) {
      const ids = await claimDueRows(services, table, concurrency);
      if (ids.length === 0) break;
      claimed += ids.length;
      ids.forEach(enqueue);
      await queue.onEmpty();
    }
    return claimed;
  }

  async function runIfTime() {
    const now = services.clock.now();
    if (Math.abs(now - lastRun) >= every) {
      lastRun = now;
      await run(services);
    }
    return 0;
  }

  /** Resolves to the number of rows that were due. */
  function sweep() {
    sweeping ??= (table ? startDueRows() : runIfTime())
      .catch(report)
      .finally(() => (sweeping = undefined));
    return sweeping;
  }

  async function idle() {
    await sweeping;
    await queue.onIdle();
  }

  return { sweep, idle };
}

export const jobs = fp(async (app, options) => {
  const stop = new AbortController();
  const workers = options.jobs.map((job) => createWorker(app.services, job, stop.signal));
  const detached = new PQueue();
  const sweep = () => Promise.all(workers.map((worker) => worker.sweep()));
  const idle = () => Promise.all([detached.onIdle(), ...workers.map((worker) => worker.idle())]);
  let timer;

  /** Runs work that may outlive its request. Shutdown waits for it, and it never rejects. */
  app.services.detach = (work) =>
    detached.add(work).catch((err) => app.log.error({ err }, 'detached work failed'));

  function pause() {
    clearInterval(timer);
    return idle();
  }

  app.decorate('jobs', {
    pause,

    start() {
      timer = setInterval(sweep, SWEEP_INTERVAL);
    },

    /** Runs all that is due, and all that this makes due. */
    async drain() {
      do await idle();
      while ((await sweep()).some((claimed) => claimed > 0));
    },
  });

  app.addHook('onClose', async () => {
    stop.abort();
    await pause();
  });
});
