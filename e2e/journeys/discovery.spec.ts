import { readFile } from 'node:fs/promises';
import {
  buyTickets,
  createEvent,
  createOrganizer,
  createUser,
  createVenue,
} from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { passAgeGate, signIn } from '../steps/accounts';
import { filterBy, results, searchBox, somewhere } from '../steps/explore';
import { addPhotos, openHub } from '../steps/organizer';
import { button, field, heading, openTab, text } from '../steps/ui';

test('Friday 21:30 in Buenos Aires is that on a phone in Madrid: filter, detail, calendar, agenda, ticket and mail', async ({
  page,
  stack,
}) => {
  const user = await createUser(stack);
  const event = await createEvent(stack, await createOrganizer(stack), {
    title: 'Viernes largo',
    startsAt: '2099-03-21T00:30:00Z',
    endsAt: '2099-03-21T02:30:00Z',
  });
  await buyTickets(stack, user, event);
  await signIn(page, user);
  await filterBy(page, { day: '2099-03-20' });
  await expect(results(page)).toHaveText([/^Fri 20 Mar · 21:30Viernes largo/]);
  await results(page).click();
  await expect(text(page, 'Friday 20 March')).toBeVisible();
  await expect(text(page, '21:30 – 23:30')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART:20990321T003000Z');
  await button(page, 'Back').click();
  for (const tab of ['Mi Agenda', 'My Tickets']) {
    await openTab(page, tab);
    await expect(text(page, 'Fri 20 Mar · 21:30').last()).toBeVisible();
  }
  expect((await stack.mailsTo(user.email)).at(-1).text).toMatch(/Friday,? 20 March 2099.*21:30/);
});

test('what was browsed shows offline, with when it was last updated', async ({ page, context, stack }) => {
  const [city] = (await stack.api.places.cities({ q: 'rosario' })).items;
  await createEvent(stack, await createOrganizer(stack), {
    title: 'Junto al río',
    location: somewhere('Rosario', '', city.lat, city.lng),
  });
  await signIn(page, await createUser(stack, { city }));
  const openFromList = async () => {
    await expect(button(page, '1 event, Junto al río')).toBeVisible();
    await button(page, 'List').click();
    await results(page).click();
    await expect(heading(page, 'Junto al río')).toBeVisible();
  };
  await openFromList();
  await page.evaluate(() => navigator.serviceWorker.ready);
  // The cache is written at most once a second.
  await page.waitForTimeout(1500);
  await context.setOffline(true);
  await page.goto('/');
  await expect(text(page, /^Last updated/)).toBeVisible();
  await openFromList();
  await expect(text(page, /^Last updated/)).toBeVisible();
});

test('an approximate address asks for the pin, a pin only suggests its zone, and a failed lookup blocks nothing', async ({
  page,
  context,
  stack,
}) => {
  const owner = await createUser(stack);
  await signIn(page, owner);
  await openHub(page);
  await button(page, 'New venue').click();
  await field(page, 'Name').fill('La Esquina');
  await addPhotos(page);
  await field(page, 'Address').fill('corrientes 1286 caba');
  await button(page, /^Av. Corrientes 1286, San Nicolás/).click();
  await button(page, 'Publish').click();
  await expect(text(page, 'Place the pin on the map.')).toBeVisible();
  await button(page, 'Confirm the pin').click();
  await expect(field(page, 'Coordinates')).toHaveValue(/^-34\.60/);

  await context.route('**/api/places?*', (route) => route.abort());
  await field(page, 'Address').fill('Pasaje sin nombre 3');
  await field(page, 'Coordinates').fill('-34.6205, -58.3717');
  await expect(field(page, 'Neighbourhood or zone')).toHaveValue('San Nicolás');
  await button(page, /^Is it in San Telmo, Buenos Aires/).click();
  await button(page, 'Publish').click();
  await expect(button(page, /La Esquina.*Published/)).toBeVisible();
  expect((await owner.api.venues.mine({})).items).toMatchObject([
    { location: { address: 'Pasaje sin nombre 3', zone: 'San Telmo' } },
  ]);
});

test('a flag turns the map off, and is remembered when the server is away', async ({
  page,
  context,
  stack,
}) => {
  await stack.ctx.db.insertInto('flags').values({ name: 'exploreMap', enabled: false }).execute();
  await passAgeGate(page);
  await button(page, 'Browse without an account').click();
  await expect(text(page, 'BEBER CON MODERACIÓN').first()).toBeAttached();
  await expect(button(page, 'List')).toHaveCount(0);
  await stack.ctx.db.deleteFrom('flags').execute();
  await page.waitForTimeout(1500);
  await context.route('**/api/flags', (route) => route.abort());
  await page.reload();
  await expect(searchBox(page)).toBeVisible();
  await expect(button(page, 'Near me')).toHaveCount(0);
});

test.describe('in Spanish, on a wide screen', () => {
  test.use({
    locale: 'es-AR',
    viewport: { width: 1280, height: 800 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('a venue is found beside the map, is open, is followed and shared, and its event is saved', async ({
    page,
    stack,
  }) => {
    const [organizer, user] = [await createOrganizer(stack), await createUser(stack)];
    const hours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '06:00', close: '06:00' }));
    const venue = await createVenue(stack, organizer, {
      name: 'Bodega Vicuña',
      type: 'winery',
      hours,
      location: somewhere('Chilecito', '', -29.16, -67.49),
    });
    await createEvent(stack, organizer, { title: 'Riojanos', venueId: venue.id });
    await page.goto('/');
    await field(page, 'Fecha de nacimiento').fill('1980-02-03');
    await button(page, 'Continuar').click();
    await field(page, 'E-mail').fill(user.email);
    await field(page, 'Contraseña').fill(user.password);
    await button(page, 'Ingresar').click();

    await searchBox(page).fill('vicuna');
    await expect(button(page, '1 evento, 1 lugar')).toBeInViewport();
    await page.getByRole('radio', { name: 'Lugares' }).click();
    await results(page).filter({ hasText: 'Abierto ahora' }).click();
    await button(page, 'Sumar a favoritos').click();
    await button(page, 'Compartir').click();
    await expect(button(page, 'Enlace copiado')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${stack.url}/venues/${venue.id}`);
    await results(page).filter({ hasText: 'Riojanos' }).click();
    await button(page, 'Agendar').click();
    await expect(button(page, 'En tu agenda')).toBeVisible();
    await page.goto('/favourites');
    await expect(page.getByRole('switch', { name: 'Avisarme: Bodega Vicuña' })).toBeChecked();
  });
});
