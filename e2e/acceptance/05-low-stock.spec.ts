import { buyTickets, createEvent, createOrganizer } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { passAgeGate } from '../steps/accounts';
import { button, text } from '../steps/ui';

test('capacity 50 with 42 sold shows "Only 8 left", and a sold-out type is disabled', async ({
  page,
  stack,
}) => {
  const organizer = await createOrganizer(stack);
  const ticketTypes = [{ capacity: 50 }, { name: 'VIP', capacity: 2 }, { name: 'Plenty', capacity: 50 }];
  const event = await createEvent(stack, organizer, { buyerLimit: 50, ticketTypes });
  await buyTickets(stack, organizer, event, [42, 2]);

  await passAgeGate(page, `/events/${event.id}/tickets`);
  await expect(page.getByRole('group', { name: 'General' })).toContainText('Only 8 left');
  await expect(text(page, /Only \d+ left/)).toHaveCount(1);
  await expect(page.getByRole('group', { name: 'VIP' })).toContainText('Sold out');
  await expect(button(page, 'Add one: VIP')).toBeDisabled();
  for (let count = 0; count < 8; count++) await button(page, 'Add one: General').click();
  await expect(button(page, 'Add one: General')).toBeDisabled();
});
