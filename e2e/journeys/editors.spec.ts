import { buyTickets, createEvent, createOrganizer, PALERMO } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { addPhotos, inDays, openHub, picture } from '../steps/organizer';
import { button, field, fillIn, heading, text } from '../steps/ui';

const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });

test('a venue: rules at their fields, photos, a pin by hand, split shifts, then unpublished and deleted', async ({
  page,
  stack,
}) => {
  const owner = await createOrganizer(stack);
  const saved = async () => (await owner.api.venues.mine({})).items;
  await signIn(page, owner);
  await openHub(page);
  await button(page, 'New venue').click();
  await button(page, 'Publish').click();
  for (const problem of ['This is required.', 'Add at least one photo.', 'Place the pin on the map.'])
    await expect(text(page, problem)).toBeVisible();

  await field(page, 'Name').fill('<b>El Tonel</b>');
  await page.getByRole('radio', { name: 'Winery' }).click();
  await addPhotos(page, [
    await picture('#aa0000'),
    { name: 'carta.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') },
    await picture('#0000aa'),
  ]);
  await expect(text(page, 'carta.pdf: It is not an image')).toBeVisible();
  await page.getByRole('region', { name: 'Map' }).click({ position: { x: 60, y: 60 } });
  await expect(field(page, 'Coordinates')).toHaveValue(/^-34\.60\d+, -58\.38\d+$/);
  await button(page, 'Add hours: Friday').click();
  await button(page, 'Add hours: Friday').click();
  await field(page, 'Closes: Friday').last().fill('02:00');
  await button(page, 'Save draft').click();
  await button(page, /^<b>El Tonel<\/b>.*Draft/).click();

  const [draft] = await saved();
  expect(draft).toMatchObject({
    type: 'winery',
    hours: [
      { day: 5, open: '11:00' },
      { day: 5, open: '20:00', close: '02:00' },
    ],
  });
  await button(page, 'Move photo 2 earlier').click();
  await button(page, 'Publish').click();
  await button(page, /El Tonel.*Published/).click();
  expect((await saved())[0].photos).toEqual([draft.photos[1], draft.photos[0]]);

  await button(page, 'Unpublish').click();
  await inDialog(page, 'Unpublish').click();
  await expect(button(page, 'Save draft')).toBeVisible();
  await button(page, 'Delete').click();
  await inDialog(page, 'Delete').click();
  await expect(text(page, 'Add your shop, bar or winery')).toBeVisible();
});

test('an event with sales: edits obey the rules, and nothing typed is dropped unasked', async ({
  page,
  stack,
}) => {
  const organizer = await createOrganizer(stack);
  const event = await createEvent(stack, organizer);
  await buyTickets(stack, organizer, event, 5);
  await signIn(page, organizer);
  await page.goto(`/organizer/events/${event.id}`);
  await expect(page.getByRole('group', { name: /^Gross sales/ })).toContainText('$ 50.000');
  await expect(button(page, 'Delete')).toHaveCount(0);

  await button(page, /^General/).click();
  await fillIn(page, { Price: '15,000', Capacity: '4' });
  await button(page, 'Save').click();
  await expect(text(page, 'Enter an amount like 15.000')).toBeVisible();
  await fillIn(page, { Price: '$ 15.000', 'Sales end, day': inDays(3), 'Sales end, time': '18:00' });
  await button(page, 'Save').click();
  await expect(text(page, 'less than what is already sold or held')).toBeVisible();
  await field(page, 'Capacity').fill('5');
  await button(page, 'Save').click();
  await expect(button(page, /^General/)).toContainText('$ 15.000 · 5 of 5 sold');

  await button(page, 'New discount code').click();
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await fillIn(page, {
    Code: 'amigos',
    'Amount off each order': '2.500,50',
    'Use limit': '3',
    'Expires, day': inDays(2),
    'Expires, time': '23:59',
  });
  await button(page, 'Save').click();

  await button(page, 'Edit').click();
  await field(page, 'Ends, day').fill(inDays(1));
  await button(page, 'Save').click();
  await expect(text(page, 'It must be after the start.')).toBeVisible();
  await button(page, 'Back').click();
  await inDialog(page, 'Cancel').click();
  await expect(field(page, 'Ends, day')).toHaveValue(inDays(1));
  await button(page, 'Back').click();
  await inDialog(page, 'Discard').click();
  await expect(heading(page, 'Ticket types')).toBeVisible();

  expect(await organizer.api.events.get({ id: event.id })).toMatchObject({
    endsAt: event.endsAt,
    location: PALERMO,
    ticketTypes: [{ priceCents: 1_500_000, salesEnd: `${inDays(3)}T18:00:00-03:00` }],
    discountCodes: [
      { code: 'AMIGOS', kind: 'fixed', value: 250_050, maxUses: 3, expiresAt: `${inDays(2)}T23:59:00-03:00` },
    ],
  });
});
