import { buyTickets, createEvent, createOrganizer, createUser } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { photographTicket } from '../steps/buying';
import { scanPicture, verdict } from '../steps/door';
import { button, field, heading, openTab } from '../steps/ui';

test('green, then amber with the time, and red at another event', async ({ page, newDevice, stack }) => {
  const [organizer, buyer] = [await createOrganizer(stack), await createUser(stack)];
  const [event, otherEvent] = [await createEvent(stack, organizer), await createEvent(stack, organizer)];
  await buyTickets(stack, buyer, event);
  const phone = await newDevice({ colorScheme: 'dark' });
  await signIn(phone, buyer);
  await openTab(phone, 'My Tickets');
  const picture = await photographTicket(phone);

  await signIn(page, organizer);
  await scanPicture(page, event, picture);
  await expect(verdict(page)).toHaveText(/^Valid – checked inSofía Ibáñez\sGeneral$/);
  await expect(verdict(page)).toHaveCSS('background-color', 'rgb(19, 122, 67)');
  // The ticket is still before the camera when the result clears, and has counted once.
  await expect(verdict(page)).toHaveCount(0);
  expect(
    await stack.ctx.db.selectFrom('scans').select('verdict').where('eventId', '=', event.id).execute(),
  ).toEqual([{ verdict: 'valid' }]);

  const [{ usedAt }] = (await buyer.api.tickets.mine({})).items;
  stack.clock.advance({ minutes: 3 });
  await scanPicture(page, event, picture);
  await expect(verdict(page)).toContainText(`Already used at ${usedAt.slice(11, 16)}`);
  await expect(verdict(page)).toHaveCSS('background-color', 'rgb(245, 184, 61)');

  await scanPicture(page, otherEvent, picture);
  await expect(verdict(page)).toHaveText('Not for this event / invalid');
  await expect(verdict(page)).toHaveCSS('background-color', 'rgb(179, 38, 30)');
});

test('with the camera denied a typed code admits, also when the first reply is lost', async ({
  page,
  context,
  stack,
}) => {
  const organizer = await createOrganizer(stack);
  const event = await createEvent(stack, organizer);
  const [{ shortCode }] = await buyTickets(stack, organizer, event);
  await context.grantPermissions([]);
  await signIn(page, organizer);
  await page.goto(`/door/${event.id}`);
  await expect(heading(page, "Can't use the camera")).toBeVisible();

  await context.route('**/scans', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, 'Ticket code').fill(shortCode.toLowerCase());
  await button(page, 'Check in').click();
  await expect(verdict(page)).toContainText('Not checked');
  await button(page, 'Check in').click();
  await expect(verdict(page)).toContainText('Valid – checked in');
});
