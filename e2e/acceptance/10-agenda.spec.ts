import { buyTickets, createEvent, createOrganizer, createUser, inHours } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { results } from '../steps/explore';
import { button, openTab, text } from '../steps/ui';

test('three events are ordered by date, and a removed one disappears', async ({ page, stack }) => {
  const [organizer, user] = [await createOrganizer(stack), await createUser(stack)];
  await signIn(page, user);
  const events = [];
  for (const [title, hours] of [
    ['Tercero', 300],
    ['Primero', 100],
    ['Segundo', 200],
  ]) {
    events.push(
      await createEvent(stack, organizer, {
        title,
        startsAt: inHours(stack, hours),
        endsAt: inHours(stack, hours + 2),
      }),
    );
    await page.goto(`/events/${events.at(-1).id}`);
    await button(page, 'Add to agenda').click();
    await expect(button(page, 'In your agenda')).toBeVisible();
  }
  await buyTickets(stack, user, events[0]);
  await button(page, 'Back').click();
  await openTab(page, 'Mi Agenda');
  await expect(results(page)).toHaveText([/Primero/, /Segundo/, /Tercero.*You have a ticket/]);
  await button(page, 'Remove from agenda: Segundo').click();
  await expect(results(page)).toHaveText([/Primero/, /Tercero/]);

  await button(page, 'Remove from agenda: Tercero').click();
  await expect(text(page, 'Your ticket stays valid')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(results(page)).toHaveText([/Primero/]);
});
