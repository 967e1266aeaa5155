import { createEvent, createOrganizer, createUser } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { passAgeGate, signIn } from '../steps/accounts';
import { select } from '../steps/buying';
import { button, heading, text } from '../steps/ui';

test('a checkout abandoned for 16 minutes gives its seats back', async ({ page, newDevice, stack }) => {
  const event = await createEvent(stack, await createOrganizer(stack), { ticketTypes: [{ capacity: 3 }] });
  await signIn(page, await createUser(stack));
  await select(page, event, 3);
  await button(page, 'Checkout').click();
  await expect(page.getByRole('timer')).toHaveText(/held for (15:00|14:\d\d)/);
  await button(page, 'Pay with Mercado Pago').click();
  await expect(button(page, 'Approve payment')).toBeVisible();

  const other = await newDevice();
  await passAgeGate(other, `/events/${event.id}/tickets`);
  await expect(text(other, 'Sold out')).toBeVisible();
  stack.clock.advance({ minutes: 16 });
  await expect(text(other, 'Only 3 left')).toBeVisible({ timeout: 45_000 });

  await page.getByRole('link', { name: 'Back to the site' }).click();
  await expect(heading(page, 'Your hold has ended')).toBeVisible();
});
