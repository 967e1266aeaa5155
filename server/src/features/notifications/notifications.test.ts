import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  createEvent,
  createOrganizer,
  createUser,
  createVenue,
  PASSWORD,
  registerPhone,
} from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';
import { createLocalNotifier } from '../../platform/notifier';

const stack = useStack();
const pushesTo = (token) => stack.expoPush.delivered.filter(({ to }) => to === token);
const isRegistered = async (token) =>
  (await stack.ctx.db.selectFrom('devices').selectAll().where('token', '=', token).execute()).length > 0;

async function followedVenue(options = {}) {
  const [organizer, user] = [await createOrganizer(stack), await createUser(stack, options)];
  const venue = await createVenue(stack, organizer);
  await user.api.favourites.save({ id: venue.id });
  async function publish() {
    const event = await createEvent(stack, organizer, {
      venueId: venue.id,
      startsAt: '2099-03-14T00:30:00Z',
      endsAt: '2099-03-14T03:00:00Z',
    });
    await stack.catchUp();
    return event;
  }
  return { organizer, user, venue, publish, token: await registerPhone(user) };
}

test('each device of a follower gets one visible push, however often the event is edited or republished', async () => {
  const { organizer, user, venue, publish, token } = await followedVenue({ language: 'es' });
  const tablet = await registerPhone(
    user,
    await stack.api.accounts.signIn({ email: user.email, password: PASSWORD }),
  );
  const muted = await createUser(stack);
  await muted.api.favourites.save({ id: venue.id, notify: false });
  const event = await publish();
  await organizer.api.events.save({ ...event, title: 'Otro título' });
  await organizer.api.events.unpublish({ id: event.id });
  await organizer.api.events.publish({ id: event.id });
  await stack.catchUp();

  const push = {
    title: 'Nuevo en Cava del Pasaje',
    body: expect.stringMatching(/^Noche de Malbec · viernes.*21:30/),
    data: { type: 'new_event', eventId: event.id, venueId: venue.id },
  };
  for (const device of [token, tablet]) expect(pushesTo(device)).toMatchObject([push]);
  expect((await muted.api.notifications.inbox({})).items).toEqual([]);
  const { items } = await user.api.notifications.inbox({});
  expect(items).toMatchObject([{ title: push.title, isRead: false }]);
  await muted.api.notifications.markRead(items[0]);
  expect((await user.api.notifications.inbox({})).items[0].isRead).toBe(false);
  await user.api.notifications.markRead(items[0]);
  expect((await user.api.notifications.inbox({})).items[0].isRead).toBe(true);
});

test("signing out unregisters the device, and nobody registers on another's sign-in", async () => {
  const { user, organizer, publish, token } = await followedVenue();
  expect(await outcome(registerPhone(organizer, user.session))).toBe('NOT_FOUND');
  await stack.api.accounts.signOut({ refreshToken: user.session.refreshToken });
  await publish();
  expect(pushesTo(token)).toEqual([]);
});

test.each([
  ['ticket', 'DeviceNotRegistered', false],
  ['receipt', 'DeviceNotRegistered', false],
  ['ticket', 'InvalidCredentials', true],
  ['receipt', 'MismatchSenderId', true],
])('after a %s that says %s, the token is kept: %s', async (where, error, isKept) => {
  const { publish, token } = await followedVenue();
  if (where === 'ticket') stack.expoPush.faults.ticketErrors.set(token, [error]);
  else stack.expoPush.faults.receiptErrors.set(token, error);
  await publish();
  stack.clock.advance({ minutes: 16 });
  await stack.catchUp();
  expect(await isRegistered(token)).toBe(isKept);
  expect(await stack.ctx.db.selectFrom('pushReceipts').selectAll().execute()).toEqual([]);
});

/** The queue waits by the database's clock. */
async function skipBackOffs() {
  for (let round = 0; round < 6; round++) {
    await sql`update pgboss.job set start_after = now() where state < 'active'`.execute(stack.ctx.db);
    await stack.catchUp();
  }
}

test.each([
  [3, 1],
  [4, 0],
])('after %i failed requests in a row, %i pushes arrive', async (failures, arriving) => {
  const { publish, token } = await followedVenue();
  stack.expoPush.faults.failNext.push(...[503, 429, 500, 503].slice(0, failures));
  await publish();
  await skipBackOffs();
  expect(pushesTo(token)).toHaveLength(arriving);
});

test('a push that is turned away as too fast is sent again', async () => {
  const { publish, token } = await followedVenue();
  stack.expoPush.faults.ticketErrors.set(token, ['MessageRateExceeded', 'MessageRateExceeded']);
  await publish();
  await skipBackOffs();
  expect(pushesTo(token)).toHaveLength(1);
});

test('1,500 followers are reached in chunks, inside the rate limit', async () => {
  const { venue, user, publish } = await followedVenue();
  await sql`
    with crowd as (
      insert into users select gen_random_uuid(), n || '@example.com', '', display_name, birth_date, city, language, created_at
      from users, generate_series(1, 1499) as n where id = ${user.id} returning id
    ), following as (insert into favourites select id, ${venue.id}, true, now() from crowd),
    signed_in as (insert into sessions select id, id, '', 0, ${stack.clock.now()} from crowd returning id)
    insert into devices select 'ExpoPushToken[' || id || ']', id from signed_in`.execute(stack.ctx.db);
  stack.expoPush.requests.length = 0;
  const event = await publish();
  expect(stack.expoPush.requests).toEqual(Array(15).fill({ size: 100, status: 200 }));
  expect(
    new Set(stack.expoPush.delivered.filter(({ data }) => data.eventId === event.id).map(({ to }) => to))
      .size,
  ).toBe(1500);
});

test('the local notifier records pushes in its table', async () => {
  const message = {
    to: 'ExpoPushToken[a]',
    title: 'Hola',
    body: 'Malbec',
    data: { type: 'reminder', eventId: randomUUID() },
  };
  const [{ id }] = await createLocalNotifier(stack.ctx.db).send([message]);
  expect(await stack.ctx.db.selectFrom('localPushes').selectAll().execute()).toEqual([{ id, message }]);
});
