import { randomUUID } from 'node:crypto';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';

interface Message {
  to: string;
  title?: string;
  body?: string;
  data?: Record<string, unknown>;
  priority?: string;
}

type Answer =
  { status: 'ok'; id?: string } | { status: 'error'; message: string; details: { error: string } };

export interface ExpoPushSimulator {
  plugin: FastifyPluginAsync;
  /** What reached a phone. */
  delivered: Message[];
  /** Every send request, with the status that it got. */
  requests: { size: number; status: number }[];
  faults: {
    /** HTTP statuses for the next send requests, one each. */
    failNext: number[];
    /** By token: errors for its next tickets, one each. */
    ticketErrors: Map<string, string[]>;
    /** By token: an error that only the receipt reveals. */
    receiptErrors: Map<string, string>;
  };
}

const RECEIPT_DELAY_MS = 15 * 60_000;

const failure = (error: string): Answer => ({ status: 'error', message: error, details: { error } });

function refuse(reply: FastifyReply, status: number, code: string): FastifyReply {
  return reply.status(status).send({ errors: [{ code, message: code }] });
}

/** Expo's push API with its documented limits: 100 messages a request, 600 a second, 4,096 bytes each. */
export function createExpoPush({
  accessToken,
  now = () => new Date(),
}: {
  accessToken?: string;
  now?: () => Date;
} = {}): ExpoPushSimulator {
  const delivered: Message[] = [];
  const requests: ExpoPushSimulator['requests'] = [];
  const faults: ExpoPushSimulator['faults'] = {
    failNext: [],
    ticketErrors: new Map(),
    receiptErrors: new Map(),
  };
  const receipts = new Map<string, { readyAt: number; answer: Answer }>();
  let recent: { at: number; size: number }[] = [];

  function accept(message: Message): Answer {
    if (!/^Expo(nent)?PushToken\[.+]$/.test(message.to)) return failure('DeviceNotRegistered');
    if (Buffer.byteLength(JSON.stringify(message)) > 4096) return failure('MessageTooBig');
    const ticketError = faults.ticketErrors.get(message.to)?.shift();
    if (ticketError) return failure(ticketError);
    const receiptError = faults.receiptErrors.get(message.to);
    if (!receiptError) delivered.push(message);
    const id = randomUUID();
    receipts.set(id, {
      readyAt: now().getTime() + RECEIPT_DELAY_MS,
      answer: receiptError ? failure(receiptError) : { status: 'ok' },
    });
    return { status: 'ok', id };
  }

  function refusalOf(size: number): [status: number, code: string] | undefined {
    const status = faults.failNext.shift();
    if (status) return [status, 'INTERNAL_SERVER_ERROR'];
    if (size > 100) return [400, 'PUSH_TOO_MANY_NOTIFICATIONS'];
    recent = [...recent.filter(({ at }) => now().getTime() - at < 1000), { at: now().getTime(), size }];
    return recent.reduce((sum, request) => sum + request.size, 0) > 600
      ? [429, 'TOO_MANY_REQUESTS']
      : undefined;
  }

  const plugin: FastifyPluginAsync = async (app) => {
    app.addHook('onRequest', async ({ headers }, reply) => {
      if (accessToken && headers.authorization !== `Bearer ${accessToken}`)
        await refuse(reply, 401, 'UNAUTHORIZED');
    });
    app.post<{ Body: Message | Message[] }>('/--/api/v2/push/send', ({ body }, reply) => {
      const messages = [body].flat();
      const refusal = refusalOf(messages.length);
      requests.push({ size: messages.length, status: refusal?.[0] ?? 200 });
      return refusal ? refuse(reply, ...refusal) : { data: messages.map(accept) };
    });
    app.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body: { ids } }, reply) => {
      if (ids.length > 1000) return refuse(reply, 400, 'PUSH_TOO_MANY_RECEIPTS');
      const ready = ids.filter((id) => (receipts.get(id)?.readyAt ?? Infinity) <= now().getTime());
      return { data: Object.fromEntries(ready.map((id) => [id, receipts.get(id)?.answer])) };
    });
  };
  return { plugin, delivered, requests, faults };
}
