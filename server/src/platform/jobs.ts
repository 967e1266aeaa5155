import { type ConstructorOptions, fromKysely, type JobResult, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Trx } from './db';

export interface Queue<Payload extends object> {
  name: string;
  retries?: number;
  delaySeconds?: number;
  /** Never set: it only carries the payload's type. */
  payload?: Payload;
}

export interface Jobs {
  /** Inside the transaction that causes them, so that both happen or neither does. */
  enqueue<Payload extends object>(trx: Trx, queue: Queue<Payload>, ...payloads: Payload[]): Promise<void>;
  /** A job that throws is tried again, so `run` may see it more than once. */
  work<Payload extends object>(
    queue: Queue<Payload>,
    run: (payload: Payload) => Promise<void>,
  ): Promise<void>;
  /** Resolves once no job is ready to run. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

/** By default, twelve tries over about six hours, which rides out a mail server's outage. */
const RETRIES = { retryLimit: 12, retryDelay: 5, retryBackoff: true };

export async function startJobs(connection: ConstructorOptions, log: Logger): Promise<Jobs> {
  const boss = new PgBoss({ ...connection, useListenNotify: true, schedule: false });
  boss.on('error', (error) => log.error({ err: error }, 'the job queue failed'));
  await boss.start();
  return {
    async enqueue(trx, queue, ...payloads) {
      if (payloads.length === 0) return;
      await boss.insert(
        queue.name,
        payloads.map((data) => ({ data, startAfter: queue.delaySeconds })),
        { db: fromKysely(trx) },
      );
    },
    async work<Payload extends object>(queue: Queue<Payload>, run: (payload: Payload) => Promise<void>) {
      await boss.createQueue(queue.name, {
        ...RETRIES,
        retryLimit: queue.retries ?? RETRIES.retryLimit,
        notify: true,
        expireInSeconds: 120,
        deleteAfterSeconds: 3600,
      });
      const settle = ({ id, data }: { id: string; data: Payload }): Promise<JobResult> =>
        run(data).then(
          () => ({ id, status: 'completed' }),
          (error: unknown) => {
            log.warn({ err: error, queue: queue.name }, 'a job failed');
            return { id, status: 'failed' };
          },
        );
      await boss.work(
        queue.name,
        { batchSize: 10, perJobResults: true, burstWhenBatchFull: true, notifyPollingIntervalSeconds: 5 },
        (jobs: { id: string; data: Payload }[]) => Promise.all(jobs.map(settle)),
      );
    },
    async drain() {
      await boss.drain();
    },
    stop: () => boss.stop({ graceful: true }),
  };
}
