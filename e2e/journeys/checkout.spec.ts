import { buyTickets, createEvent, createOrganizer, createUser } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { confirmCode, passAgeGate, signIn, startSignUp } from '../steps/accounts';
import { applyCode, goToProvider, select, total } from '../steps/buying';
import { button, field, heading, text } from '../steps/ui';

async function arrive(page, stack, options = {}, quantity = 1) {
  const [organizer, buyer] = [await createOrganizer(stack), await createUser(stack)];
  const event = await createEvent(stack, organizer, options);
  await signIn(page, buyer);
  await select(page, event, quantity);
  return { organizer, buyer, event };
}

test('a rejected payment shows Failed, and a retry pays the same order', async ({ page, stack }) => {
  const { buyer } = await arrive(page, stack);
  await goToProvider(page);
  await button(page, 'Reject payment').click();
  await expect(heading(page, 'Failed')).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, 'Approve payment').click();
  await expect(heading(page, 'Success')).toBeVisible();
  expect((await buyer.api.tickets.mine({})).items).toHaveLength(1);
});

test('a pending payment turns into Success by itself, with no webhook', async ({ page, stack }) => {
  await arrive(page, stack);
  await goToProvider(page);
  await button(page, 'Leave pending').click();
  await expect(heading(page, 'Pending')).toBeVisible();
  await stack.mercadoPago.updatePayment(stack.mercadoPago.books.payments().at(-1).id, 'approved', {
    notify: false,
  });
  await expect(heading(page, 'Success')).toBeVisible();
});

test('leaving the checkout keeps the hold and the selection, and a new choice replaces it', async ({
  page,
  stack,
}) => {
  const { organizer, event } = await arrive(page, stack, { ticketTypes: [{ capacity: 5 }] }, 5);
  await goToProvider(page);
  await page.getByRole('link', { name: 'Back to the site' }).click();
  await expect(button(page, 'Pay with Mercado Pago')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'You have an open hold')).toBeVisible();
  await button(page, 'Remove one: General').click();
  await button(page, 'Checkout').click();
  await expect(page.getByRole('timer')).toBeVisible();
  expect((await organizer.api.events.get({ id: event.id })).held).toBe(4);
});

test('a free order whose reply is lost is placed once', async ({ page, context, stack }) => {
  const { buyer } = await arrive(page, stack, { codes: [{ kind: 'fixed', value: 999_950 }] });
  await applyCode(page, 'VINO20');
  await expect(total(page)).toHaveText('Total$ 0');
  await context.route('**/api/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Get tickets').click();
  await expect(text(page, "Can't reach the server")).toBeVisible();
  await button(page, 'Get tickets').click();
  await expect(heading(page, 'Success')).toBeVisible();
  expect((await buyer.api.tickets.mine({})).items).toHaveLength(1);
});

test('a changed price or a lost seat is shown before anything is held', async ({ page, stack }) => {
  const { organizer, event } = await arrive(page, stack, { ticketTypes: [{ capacity: 2 }] }, 2);
  const repriced = await organizer.api.events.saveTicketType({
    ...event.ticketTypes[0],
    eventId: event.id,
    priceCents: 1_100_000,
  });
  await button(page, 'Checkout').click();
  await expect(text(page, 'The price has changed')).toBeVisible();
  await expect(total(page)).toHaveText('Total$ 22.000');
  await buyTickets(stack, organizer, repriced);
  await button(page, 'Checkout').click();
  await expect(text(page, 'Someone got there first')).toBeVisible();
  await expect(total(page)).toHaveText('Total$ 11.000');
});

test('a visitor goes from a link through sign-up to checkout with their selection', async ({
  page,
  stack,
}) => {
  const event = await createEvent(stack, await createOrganizer(stack), { codes: [{}] });
  await passAgeGate(page, `/events/${event.id}`);
  await button(page, 'Buy tickets').click();
  await button(page, 'Add one: General').click();
  await field(page, 'Discount code').fill('VINO20');
  await button(page, 'Checkout').click();
  await startSignUp(page, 'visita@example.com');
  await confirmCode(page, stack, 'visita@example.com');
  // The first tap applies the typed code, so that the total is seen with it.
  await button(page, 'Checkout').click();
  await expect(total(page)).toHaveText('Total$ 8.000');
  await goToProvider(page);
});
