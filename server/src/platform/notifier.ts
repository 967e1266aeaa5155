import { randomUUID } from 'node:crypto';
import type { PushData } from '@wine/contract';
import * as v from 'valibot';
import type { Db } from './db';

export interface Push {
  to: string;
  title: string;
  body: string;
  data: PushData;
}

const Failure = v.object({
  status: v.literal('error'),
  message: v.string(),
  details: v.nullish(v.object({ error: v.optional(v.string()) })),
});
const Ticket = v.variant('status', [v.object({ status: v.literal('ok'), id: v.string() }), Failure]);
const Receipt = v.variant('status', [v.object({ status: v.literal('ok') }), Failure]);
export type PushFailure = v.InferOutput<typeof Failure>;

export interface Notifier {
  /** At most 100. Returns a ticket for each, in order; throws if the whole request failed. */
  send(pushes: Push[]): Promise<v.InferOutput<typeof Ticket>[]>;
  /** At most 1,000. Those that are not ready are left out. */
  receipts(ticketIds: string[]): Promise<Record<string, v.InferOutput<typeof Receipt>>>;
}

/** Not expo-server-sdk, which has no timeout and takes its address only from the environment. */
export function createExpoNotifier({ url, accessToken }: { url: string; accessToken?: string }): Notifier {
  async function post<Data extends v.GenericSchema>(
    path: string,
    body: object,
    data: Data,
  ): Promise<v.InferOutput<Data>> {
    const response = await fetch(`${url}/--/api/v2/push/${path}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(15_000),
    });
    if (!response.ok)
      throw new Error(`Expo push: ${response.status} ${(await response.text()).slice(0, 300)}`);
    return v.parse(data, ((await response.json()) as { data: unknown }).data);
  }
  return {
    // Android may hold back a push of normal priority while the phone sleeps.
    send: (pushes) =>
      post(
        'send',
        pushes.map((push) => ({ ...push, priority: 'high', sound: 'default' })),
        v.array(Ticket),
      ),
    receipts: (ids) => post('getReceipts', { ids }, v.record(v.string(), Receipt)),
  };
}

/** Records each push in `local_pushes`, for the demo. */
export function createLocalNotifier(db: Db): Notifier {
  return {
    async send(pushes) {
      const rows = pushes.map((push) => ({ id: randomUUID(), message: JSON.stringify(push) }));
      await db.insertInto('localPushes').values(rows).execute();
      return rows.map(({ id }) => ({ status: 'ok', id }));
    },
    receipts: async (ids) => Object.fromEntries(ids.map((id) => [id, { status: 'ok' }])),
  };
}
