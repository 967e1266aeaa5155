import { expect, test } from 'vitest';
import {
  buyTickets,
  createEvent,
  createOrganizer,
  createUser,
  holdInput,
  inHours,
} from '../../../test/builders';
import { useStack } from '../../../test/use-stack';

const stack = useStack();

test('5,000 tickets at 50,000 pesos report 250,000,000, and holds add nothing', async () => {
  const organizer = await createOrganizer(stack);
  const event = await createEvent(stack, organizer, {
    buyerLimit: 100,
    ticketTypes: [{ priceCents: 5_000_000, capacity: 6000 }],
  });
  const buyers = await Promise.all(Array.from({ length: 50 }, () => createUser(stack)));
  // Only the sum matters here, so the 5,000 pictures of the mails are not drawn.
  const { enqueue } = stack.ctx.jobs;
  stack.ctx.jobs.enqueue = async () => {};
  for (const buyer of buyers) await buyTickets(stack, buyer, event, 100);
  stack.ctx.jobs.enqueue = enqueue;
  await organizer.api.orders.hold(holdInput(event, 3));
  expect((await organizer.api.sales.events({})).items).toMatchObject([
    { sold: 5000, held: 3, capacity: 6000, grossCents: 25_000_000_000 },
  ]);
});

test('events to come and drafts are listed soonest first, past ones apart, page by page', async () => {
  const organizer = await createOrganizer(stack);
  const at = (title, hours) =>
    createEvent(stack, organizer, {
      title,
      startsAt: inHours(stack, hours),
      endsAt: inHours(stack, hours + 1),
    });
  await Promise.all([at('late', 50), at('over', 1), at('soon', 10)]);
  await createEvent(stack, organizer, { title: 'undated', startsAt: null, endsAt: null, draft: true });
  stack.clock.advance({ hours: 3 });
  const first = await organizer.api.sales.events({ limit: 2 });
  const second = await organizer.api.sales.events({ limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['undated', 'soon', 'late']);
  expect(second.nextCursor).toBeNull();
  expect((await organizer.api.sales.events({ when: 'past' })).items).toMatchObject([{ title: 'over' }]);
});
