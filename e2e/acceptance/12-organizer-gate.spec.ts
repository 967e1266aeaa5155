import { createUser } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { addToEvent, connectPaymentAccount, draftEvent, openHub } from '../steps/organizer';
import { button, text } from '../steps/ui';

test('paid ticket types are published only once a payment account is connected', async ({ page, stack }) => {
  await signIn(page, await createUser(stack));
  await openHub(page);
  const event = await draftEvent(page, { Title: 'Bonardas del este', Coordinates: '-34.5887, -58.4321' });
  await addToEvent(page, 'New ticket type', { Name: 'General', Price: '17.000,10', Capacity: '1.200' });
  await button(page, 'Publish').click();
  await expect(text(page, 'Connect a payment account to sell paid tickets.')).toBeVisible();
  await expect(stack.api.discovery.event(event)).rejects.toMatchObject({ code: 'NOT_FOUND' });

  await connectPaymentAccount(page);
  await button(page, 'Publish').click();
  await expect(button(page, 'Scan tickets')).toBeVisible();
  expect((await stack.api.orders.offer(event)).ticketTypes).toMatchObject([
    { priceCents: 1_700_010, state: 'on_sale' },
  ]);
});
