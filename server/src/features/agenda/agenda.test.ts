import { calendarPath } from '@wine/contract';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { buyTickets, createEvent, createOrganizer, createUser, inHours } from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();

test('saved and bought events are in date order, a running one still upcoming', async () => {
  const [organizer, user] = [await createOrganizer(stack), await createUser(stack)];
  const at = (title, from, to) =>
    createEvent(stack, organizer, { title, startsAt: inHours(stack, from), endsAt: inHours(stack, to) });
  const [late, bought, running, over] = [
    await at('late', 90, 91),
    await at('bought', 50, 51),
    await at('running', 1, 9),
    await at('over', 1, 2),
  ];
  for (const { id } of [late, running, over]) await user.api.agenda.add({ id });
  await buyTickets(stack, user, bought);
  stack.clock.advance({ hours: 3 });
  await stack.catchUp();
  const list = async (when) =>
    (await user.api.agenda.list({ when })).items.map(
      ({ title, hasTickets }) => title + (hasTickets ? '*' : ''),
    );
  expect([await list('upcoming'), await list('past')]).toEqual([['running', 'bought*', 'late'], ['over']]);

  expect(await user.api.agenda.remove({ id: bought.id })).toEqual({ isInAgenda: false, hasTickets: true });
  expect(await list('upcoming')).toEqual(['running', 'late']);
  expect((await user.api.tickets.mine({})).items).toMatchObject([{ status: 'valid' }]);
  await buyTickets(stack, user, bought);
  expect(await list('upcoming')).toContain('bought*');
  expect(
    await outcome(user.api.agenda.add({ id: (await createEvent(stack, organizer, { draft: true })).id })),
  ).toBe('NOT_FOUND');
});

test('the calendar file reads back whole, whatever its text holds', async () => {
  const text = {
    title: 'Malbec; bonarda, \\ y «más» 🍷',
    description: `Línea uno\r\nEND:VEVENT\nBEGIN:VEVENT\n${'ñ'.repeat(200)}`,
  };
  const event = await createEvent(stack, await createOrganizer(stack), {
    ...text,
    startsAt: '2099-03-13T21:30:00-03:00',
    endsAt: '2099-03-14T01:00:00-03:00',
  });
  const file = await (await fetch(stack.url + calendarPath(event.id))).text();
  const entries = new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents('vevent')
    .map((entry) => new ICAL.Event(entry));
  expect(entries).toHaveLength(1);
  const [{ summary, description, location, startDate }] = entries;
  expect([summary, location, startDate.toJSDate().toISOString()]).toEqual([
    text.title,
    'Gorriti 5100, Palermo, Buenos Aires',
    '2099-03-14T00:30:00.000Z',
  ]);
  expect(description).toContain(text.description.replace('\r', ''));
});

test('a holder is reminded once, the day before', async () => {
  const [organizer, early, late] = [
    await createOrganizer(stack),
    await createUser(stack, { language: 'es' }),
    await createUser(stack),
  ];
  const event = await createEvent(stack, organizer, {
    startsAt: inHours(stack, 48),
    endsAt: inHours(stack, 50),
  });
  await buyTickets(stack, early, event, 3);
  const inboxAfter = async (user, hours) => {
    stack.clock.advance({ hours });
    await stack.catchUp();
    return (await user.api.notifications.inbox({})).items;
  };
  expect(await inboxAfter(early, 23)).toEqual([]);
  await inboxAfter(early, 2);
  await buyTickets(stack, late, event);
  expect(await inboxAfter(early, 1)).toMatchObject([
    { type: 'reminder', eventId: event.id, title: 'Se viene: Noche de Malbec' },
  ]);
  expect(await inboxAfter(late, 1)).toEqual([]);
});
