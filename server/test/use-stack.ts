import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { findViolations } from './invariants';
import { createDatabase } from './postgres';
import { type Stack, type StackOptions, startStack } from './stack';

const postgresUrl = inject('postgresUrl' as never) as string | undefined;

/** One stack for a test file, on the project's database. Stock and money must add up after every test. */
export function useStack(options: StackOptions | (() => StackOptions) = {}): Stack {
  const stack = {} as Stack;
  beforeAll(async () => {
    const databaseUrl = postgresUrl && (await createDatabase(postgresUrl));
    Object.setPrototypeOf(
      stack,
      await startStack({ databaseUrl, ...(typeof options === 'function' ? options() : options) }),
    );
  });
  afterEach(async () => {
    Object.assign(stack.mercadoPago.faults, {
      dropWebhooks: false,
      delayMs: 0,
      failWith: null,
      hideFromSearch: false,
    });
    expect(await findViolations(stack.ctx.db)).toEqual([]);
  });
  afterAll(() => stack.stop());
  return stack;
}

/** The error code that a call ends with, or `OK`. */
export function outcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'OK',
    (error) => error.code ?? Promise.reject(error),
  );
}

/** How many of these calls end each way. */
export async function tally(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const code of await Promise.all(calls.map(outcome))) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}
