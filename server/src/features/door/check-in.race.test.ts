import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buyTickets, createEvent, createOrganizer } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { useStack } from '../../../test/use-stack';

const stack = useStack();

test('of twelve scans of one ticket at once, on three servers, one is green', async () => {
  const organizer = await createOrganizer(stack);
  const event = await createEvent(stack, organizer);
  const doors = [stack.url, await stack.addServer(), await stack.addServer()].map(
    (url) => createClient(url, organizer.accessToken).door,
  );
  for (const { qrPayload: code } of await buyTickets(stack, organizer, event, 10)) {
    const results = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        doors[index % 3].scan({ eventId: event.id, id: randomUUID(), code }),
      ),
    );
    expect(results.map(({ verdict }) => verdict).sort()).toEqual([...Array(11).fill('used'), 'valid']);
  }
});
