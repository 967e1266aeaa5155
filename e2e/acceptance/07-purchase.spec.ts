import { createEvent, createOrganizer, createUser } from '@wine/server/test/builders';
import { decodeQr } from '@wine/server/test/decode-qr';
import sharp from 'sharp';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { payAndSeeTickets, photographTicket, select } from '../steps/buying';
import { button, heading, openTab, text } from '../steps/ui';

test.use({ colorScheme: 'dark' });

test('a paid ticket is in My Tickets, and its QR still shows in airplane mode', async ({
  page,
  context,
  stack,
}) => {
  const event = await createEvent(stack, await createOrganizer(stack), {
    startsAt: '2099-03-14T00:30:00Z',
    endsAt: '2099-03-14T03:00:00Z',
  });
  const buyer = await createUser(stack);
  await signIn(page, buyer);
  await select(page, event);
  await payAndSeeTickets(page);
  await expect(heading(page, 'Noche de Malbec')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.close();
  const [ticket] = (await buyer.api.tickets.mine({})).items;

  await context.setOffline(true);
  // Twice: a failed refresh must not cost the tickets.
  for (const _ of [1, 2]) {
    const reopened = await context.newPage();
    await reopened.goto('/');
    await openTab(reopened, 'My Tickets');
    const picture = await photographTicket(reopened);
    expect(await decodeQr(await sharp(picture).resize(300).png().toBuffer())).toBe(ticket.qrPayload);
    expect([
      ...(await sharp(picture)
        .extract({ left: 12, top: 12, width: 1, height: 1 })
        .removeAlpha()
        .raw()
        .toBuffer()),
    ]).toEqual([255, 255, 255]);
    await expect(text(reopened, 'Sofía Ibáñez')).toBeVisible();
    await expect(text(reopened, 'Fri 13 Mar · 21:30')).toBeVisible();
    await reopened.close();
  }
});

test('buying offline shows "Connection needed"', async ({ page, context, stack }) => {
  await signIn(page, await createUser(stack));
  await select(page, await createEvent(stack, await createOrganizer(stack)));
  await context.setOffline(true);
  await expect(text(page, 'Connection needed')).toBeVisible();
  await expect(button(page, 'Checkout')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Checkout')).toBeEnabled();
});
