import { randomUUID } from 'node:crypto';
import { decodeQrPayload, encodeQrPayload, formatShortCode } from '@wine/contract';
import { beforeAll, expect, test } from 'vitest';
import { buyTickets, createEvent, createOrganizer, createUser } from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();
let organizer, buyer;
beforeAll(async () => {
  [organizer, buyer] = [await createOrganizer(stack), await createUser(stack)];
});
const scan = (event, code, id = randomUUID(), user = organizer) =>
  user.api.door.scan({ eventId: event.id, id, code });

async function sell(quantity = 1) {
  const event = await createEvent(stack, organizer);
  return [event, ...(await buyTickets(stack, buyer, event, quantity))];
}

test('a ticket is valid once, then used, with the time of its first scan', async () => {
  const [event, ticket] = await sell();
  const first = await scan(event, ticket.qrPayload);
  expect(first).toEqual({
    verdict: 'valid',
    usedAt: expect.stringMatching(/-03:00$/),
    holderName: 'Sofía Ibáñez',
    ticketTypeName: 'General',
  });
  stack.clock.advance({ minutes: 7 });
  expect(await scan(event, ticket.qrPayload)).toEqual({ ...first, verdict: 'used' });
  expect((await buyer.api.tickets.mine({})).items[0]).toMatchObject({
    id: ticket.id,
    status: 'used',
    usedAt: first.usedAt,
  });
});

test('a scan whose reply was lost is still green when sent again, but its id admits nobody else', async () => {
  const [event, ticket, other] = await sell(2);
  const id = randomUUID();
  const first = await scan(event, ticket.qrPayload, id);
  expect(await scan(event, ticket.qrPayload, id)).toEqual(first);
  expect(await outcome(scan(event, other.qrPayload, id))).toBe('INVALID_INPUT');
});

test("a menu's URL and another event's ticket are red, and stop nothing", async () => {
  const [[event, one, two], [, foreign]] = [await sell(2), await sell()];
  const results = [];
  for (const code of [
    'https://example.com/carta\0',
    one.qrPayload,
    foreign.qrPayload,
    two.qrPayload,
    foreign.shortCode,
  ])
    results.push(await scan(event, code));
  expect(results.map(({ verdict }) => verdict)).toEqual(['invalid', 'valid', 'invalid', 'valid', 'invalid']);
  expect(results[2].holderName).toBeNull();
});

test('a QR with any part changed is red, and leaves the real ticket valid', async () => {
  const [event, ticket, other] = await sell(2);
  const claim = decodeQrPayload(ticket.qrPayload);
  for (const change of [
    { ticketId: other.id },
    { ticketTypeId: randomUUID() },
    { issue: 2 },
    { signature: new Uint8Array(64) },
  ]) {
    expect((await scan(event, encodeQrPayload({ ...claim, ...change }))).verdict).toBe('invalid');
  }
  expect((await scan(event, ticket.id)).verdict).toBe('invalid');
  expect((await scan(event, ticket.qrPayload)).verdict).toBe('valid');
});

test('the short code admits the same ticket, however it is typed', async () => {
  const [event, ticket] = await sell();
  expect(
    (await scan(event, ` ${formatShortCode(ticket.shortCode).toLowerCase().replaceAll('0', 'o')} `)).verdict,
  ).toBe('valid');
  expect((await scan(event, ticket.qrPayload)).verdict).toBe('used');
});

test('only the organizer scans', async () => {
  const [event, ticket] = await sell();
  expect(await outcome(scan(event, ticket.qrPayload, randomUUID(), buyer))).toBe('NOT_FOUND');
  expect((await scan(event, ticket.qrPayload)).verdict).toBe('valid');
});
