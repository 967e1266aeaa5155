import { setTimeout } from 'node:timers/promises';
import type { Context } from './context';

/** Work that falls due by a time stored in a row. Every server runs every sweep, so each must tolerate that. */
export interface Sweep {
  everySeconds: number;
  run(ctx: Context): Promise<void>;
}

/** Returns a function that stops them and waits for those under way. */
export function startSweeps(ctx: Context, sweeps: Sweep[]): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = sweeps.map(async ({ everySeconds, run }) => {
    while (!signal.aborted) {
      await run(ctx).catch((error: unknown) =>
        ctx.log.error({ err: error, sweep: run.name }, 'a sweep failed'),
      );
      await setTimeout(everySeconds * 1000, null, { signal }).catch(() => {});
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
