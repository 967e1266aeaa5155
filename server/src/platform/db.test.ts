import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { buyTickets, createEvent, createOrganizer } from '../../test/builders';
import { useStack } from '../../test/use-stack';
import { openDatabase } from './db';

const stack = useStack();

test('accounts, photos and tickets survive a restart', async () => {
  const organizer = await createOrganizer(stack);
  const event = await createEvent(stack, organizer);
  const [ticket] = await buyTickets(stack, organizer, event);
  await stack.restart();
  expect((await stack.api.accounts.refresh({ refreshToken: organizer.session.refreshToken })).user.id).toBe(
    organizer.id,
  );
  expect((await fetch(`${stack.url}/api/photos/${event.photos[0]}/small.webp`)).status).toBe(200);
  expect(
    (await organizer.api.door.scan({ eventId: event.id, id: randomUUID(), code: ticket.qrPayload })).verdict,
  ).toBe('valid');
});

test('the tables themselves refuse an oversell and an overused code', async () => {
  const event = await createEvent(stack, await createOrganizer(stack), {
    capacity: 5,
    codes: [{ maxUses: 1 }],
  });
  for (const [table, change] of [
    ['ticketTypes', { held: 51 }],
    ['eventStock', { sold: 6 }],
    ['discountCodes', { used: 2 }],
  ]) {
    await expect(
      stack.ctx.db.updateTable(table).set(change).where('eventId', '=', event.id).execute(),
    ).rejects.toThrow('check constraint');
  }
});

test('the embedded database cannot be opened twice', async ({ skip }) => {
  skip(stack.config.databaseUrl !== null);
  await expect(openDatabase(stack.config, pino({ level: 'silent' }))).rejects.toThrow(
    'Another process is using',
  );
});
