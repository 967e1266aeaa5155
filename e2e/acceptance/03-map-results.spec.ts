import { createEvent, createOrganizer, createUser, createVenue } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { results, somewhere } from '../steps/explore';
import { button, heading, text } from '../steps/ui';

test('events near the location have pins, and a pin leads through its card to the detail', async ({
  page,
  context,
  stack,
}) => {
  const organizer = await createOrganizer(stack);
  const location = somewhere('Mendoza', 'Centro', -32.89, -68.84);
  for (const title of ['Primera cata', 'Segunda cata'])
    await createEvent(stack, organizer, { title, location });
  await createVenue(stack, organizer, {
    name: 'Vinoteca Sol',
    location: somewhere('Mendoza', 'Centro', -32.87, -68.82),
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -32.885, longitude: -68.84 });
  await signIn(page, await createUser(stack));

  await expect(button(page, '1 venue, Vinoteca Sol')).toBeInViewport();
  await button(page, '2 events').click();
  await expect(results(page).filter({ hasText: 'cata' })).toHaveText([
    /Primera cata.*550 m.*10\.000/,
    /Segunda cata/,
  ]);
  await results(page).filter({ hasText: 'Segunda cata' }).click();
  await expect(heading(page, 'Segunda cata')).toBeVisible();
});

test('with location denied, the map centres on the profile city', async ({ page, context, stack }) => {
  const [city] = (await stack.api.places.cities({ q: 'cafayate' })).items;
  await createEvent(stack, await createOrganizer(stack), {
    title: 'En la plaza',
    location: somewhere('Cafayate', '', city.lat, city.lng),
  });
  await context.grantPermissions([]);
  await signIn(page, await createUser(stack, { city }));
  await button(page, 'Near me').click();
  await expect(text(page, 'Without your location, this is Cafayate.')).toBeVisible();

  const centreOf = async (element) => {
    const { x, y, width, height } = await element.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  const [pin, map] = [
    await centreOf(button(page, '1 event, En la plaza')),
    await centreOf(page.getByRole('region', { name: 'Map' })),
  ];
  expect(Math.hypot(pin[0] - map[0], pin[1] - map[1])).toBeLessThan(5);
  await expect(text(page, 'Yacochuya')).toBeVisible();
});
