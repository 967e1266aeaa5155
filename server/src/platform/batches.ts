const MAX_BATCH = 256;

interface Waiting<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Runs one batch at a time for each key. Requests that arrive meanwhile form the next one, so a lone request
 * never waits and a rush shares one lock and one commit. `run` answers in order; an Error refuses that request.
 */
export function createBatcher<Request, Result>(
  run: (key: string, requests: Request[]) => Promise<(Result | Error)[]>,
): (key: string, request: Request) => Promise<Result> {
  const queues = new Map<string, Waiting<Request, Result>[]>();

  async function drain(key: string, queue: Waiting<Request, Result>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH);
      try {
        const results = await run(
          key,
          batch.map(({ request }) => request),
        );
        results.forEach((result, index) => {
          if (result instanceof Error) batch[index]?.reject(result);
          else batch[index]?.resolve(result);
        });
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    queues.delete(key);
  }

  return (key, request) =>
    new Promise((resolve, reject) => {
      const waiting = { request, resolve, reject };
      const queue = queues.get(key);
      if (queue) queue.push(waiting);
      else void drain(key, [waiting]);
    });
}
