import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import {
  buyTickets,
  createEvent,
  createOrganizer,
  createUser,
  GENERAL,
  holdInput,
  inHours,
  linkSeller,
  PALERMO,
  VINO20,
} from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();
let organizer;
beforeAll(async () => {
  organizer = await createOrganizer(stack);
});
const problemsOf = (call) =>
  call.then(
    () => ({}),
    (error) => error.data.fields,
  );

test.each([
  [() => ({ title: '' }), { title: 'required' }],
  [() => ({ photos: [] }), { photos: 'photo_required' }],
  [() => ({ location: { ...PALERMO, position: null } }), { 'location.position': 'pin_required' }],
  [() => ({ startsAt: null, endsAt: null }), { startsAt: 'required', endsAt: 'required' }],
  [() => ({ startsAt: inHours(stack, -1) }), { startsAt: 'in_the_past' }],
  [() => ({ endsAt: inHours(stack, 100) }), { endsAt: 'ends_before_start' }],
  [
    () => ({ startsAt: '2999-01-01T10:00:00.100Z', endsAt: '2999-01-01T10:00:00.900Z' }),
    { endsAt: 'ends_before_start' },
  ],
])('publishing and later edits obey the same rule: %#', async (change, fields) => {
  const draft = await createEvent(stack, organizer, { ...change(), draft: true });
  expect(await problemsOf(organizer.api.events.publish({ id: draft.id }))).toEqual(fields);
  const published = await createEvent(stack, organizer);
  expect(await problemsOf(organizer.api.events.save({ ...published, ...change() }))).toEqual(fields);
});

test('a running event can still be corrected', async () => {
  const event = await createEvent(stack, organizer, {
    startsAt: inHours(stack, 1),
    endsAt: inHours(stack, 5),
  });
  stack.clock.advance({ hours: 2 });
  expect((await organizer.api.events.save({ ...event, title: 'Noche de Bonarda' })).title).toBe(
    'Noche de Bonarda',
  );
});

test("instants come back in the installation's offset", async () => {
  const event = await createEvent(stack, organizer, {
    startsAt: '2099-03-13T00:30:00Z',
    endsAt: '2099-03-13T04:00:00+01:00',
  });
  expect([event.startsAt, event.endsAt]).toEqual(['2099-03-12T21:30:00-03:00', '2099-03-13T00:00:00-03:00']);
});

test('paid types need a payment account, whichever way they would go on sale', async () => {
  const user = await createUser(stack);
  const paid = await createEvent(stack, user, { draft: true });
  expect(await outcome(user.api.events.publish({ id: paid.id }))).toBe('PAYMENT_ACCOUNT_REQUIRED');
  const free = await createEvent(stack, user, { ticketTypes: [{ priceCents: 0 }] });
  for (const id of [randomUUID(), free.ticketTypes[0].id]) {
    expect(await outcome(user.api.events.saveTicketType({ eventId: free.id, id, ...GENERAL }))).toBe(
      'PAYMENT_ACCOUNT_REQUIRED',
    );
  }
  await linkSeller(stack, user);
  expect((await user.api.events.publish({ id: paid.id })).status).toBe('published');
});

test('types and codes name what is wrong with them', async () => {
  const { id: eventId } = await createEvent(stack, organizer, { codes: [{}] });
  const saveType = (change) =>
    problemsOf(organizer.api.events.saveTicketType({ eventId, id: randomUUID(), ...GENERAL, ...change }));
  const saveCode = (change) =>
    problemsOf(organizer.api.events.saveDiscountCode({ eventId, id: randomUUID(), ...VINO20, ...change }));
  expect(await saveType({ priceCents: 199 })).toEqual({ priceCents: 'below_minimum_charge' });
  expect(await saveType({ salesStart: inHours(stack, 2), salesEnd: inHours(stack, 1) })).toEqual({
    salesEnd: 'ends_before_start',
  });
  expect(await saveCode({ code: 'vino 20' })).toEqual({ code: 'repeated' });
  expect(await saveCode({ code: 'GRATIS', value: 101 })).toEqual({ value: 'too_large' });
});

test('what is sold or held cannot be taken away', async () => {
  const event = await createEvent(stack, organizer, {
    ticketTypes: [{}, { name: 'VIP' }],
    codes: [{ maxUses: 5 }],
  });
  await buyTickets(stack, await createUser(stack), event, 3, 'VINO20');
  await (await createUser(stack)).api.orders.hold(holdInput(event, 2, 'VINO20'));
  const { events } = organizer.api;
  const [general, vip, code] = [...event.ticketTypes, ...event.discountCodes].map((part) => ({
    ...part,
    eventId: event.id,
  }));

  expect(await problemsOf(events.saveTicketType({ ...general, capacity: 4 }))).toEqual({
    capacity: 'below_taken',
  });
  expect(await problemsOf(events.save({ ...event, capacity: 4 }))).toEqual({ capacity: 'below_taken' });
  expect(await problemsOf(events.saveDiscountCode({ ...code, maxUses: 1 }))).toEqual({
    maxUses: 'below_taken',
  });
  expect(await outcome(events.saveTicketType({ ...general, capacity: 5 }))).toBe('OK');
  for (const call of [
    () => events.removeTicketType(general),
    () => events.removeDiscountCode(code),
    () => events.unpublish(event),
    () => events.remove(event),
  ]) {
    expect(await outcome(call())).toBe('HAS_ORDERS');
  }
  expect((await events.removeTicketType(vip)).ticketTypes).toMatchObject([
    { name: 'General', sold: 3, held: 2 },
  ]);
});

test('another organizer can touch nothing of an event, not even by reusing its ids', async () => {
  const event = await createEvent(stack, organizer, { codes: [{}] });
  const stranger = await createOrganizer(stack);
  const own = await createEvent(stack, stranger);
  const { events, sales } = stranger.api;
  const calls = [
    events.save(event),
    ...['get', 'publish', 'unpublish', 'remove'].map((action) => events[action]({ id: event.id })),
    sales.event({ id: event.id }),
    ...[event.id, own.id].flatMap((eventId) => [
      events.saveTicketType({ ...event.ticketTypes[0], priceCents: 0, eventId }),
      events.saveDiscountCode({ ...event.discountCodes[0], value: 100, eventId }),
    ]),
  ];
  expect(new Set(await Promise.all(calls.map(outcome)))).toEqual(new Set(['NOT_FOUND']));
  await events.removeTicketType({ eventId: own.id, id: event.ticketTypes[0].id });
  expect(await organizer.api.events.get({ id: event.id })).toEqual(event);
});
