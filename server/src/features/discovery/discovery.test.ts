import { expect, test } from 'vitest';
import { createEvent, createOrganizer, createVenue, inHours } from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();

test('visitors see published events that have not ended, soonest first, with their prices', async () => {
  const organizer = await createOrganizer(stack);
  const venue = await createVenue(stack, organizer);
  const at = (title, from, to, options) =>
    createEvent(stack, organizer, {
      title,
      startsAt: inHours(stack, from),
      endsAt: inHours(stack, to),
      ...options,
    });
  await at('next week', 168, 170, {
    venueId: venue.id,
    ticketTypes: [{ priceCents: 900_000 }, { priceCents: 2_500_000 }],
  });
  await at('running', 1, 9, { ticketTypes: [] });
  await at('over', 1, 2);
  const draft = await at('draft', 5, 6, { draft: true });
  stack.clock.advance({ hours: 3 });

  const first = await stack.api.discovery.events({ limit: 1 });
  const rest = await stack.api.discovery.events({ cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toMatchObject([
    { title: 'running', venue: null, priceRange: null },
    {
      title: 'next week',
      venue: { name: 'Cava del Pasaje' },
      priceRange: { minCents: 900_000, maxCents: 2_500_000 },
    },
  ]);
  expect(await outcome(stack.api.discovery.event({ id: draft.id }))).toBe('NOT_FOUND');
  expect(await outcome(stack.api.discovery.events({ cursor: '1_x' }))).toBe('INVALID_INPUT');
});
