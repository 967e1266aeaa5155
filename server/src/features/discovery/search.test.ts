import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { createEvent, createOrganizer, createVenue, inHours, PALERMO } from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();
const CHACRAS = {
  address: 'Viamonte 5000',
  city: 'Luján de Cuyo',
  zone: 'Chacras de Coria',
  position: { lat: -32.99, lng: -68.88 },
};
const COUNTRY = { south: -55, west: -74, north: -21, east: -53 };
let organizer, winery, over;

beforeAll(async () => {
  organizer = await createOrganizer(stack);
  winery = await createVenue(stack, organizer, { name: 'Finca Ñandú', type: 'winery', location: CHACRAS });
  await createVenue(stack, organizer, { name: 'Bar Tanino' });
  await createVenue(stack, organizer, { name: 'Secreto', draft: true });
  const add = (title, startsAt, endsAt, options) =>
    createEvent(stack, organizer, {
      title,
      description: '',
      startsAt: `2099-03-${startsAt}:00-03:00`,
      endsAt: `2099-03-${endsAt}:00-03:00`,
      ...options,
    });
  await add('Noche de Malbec', '13T21:30', '14T01:00');
  await add('Iniciación', '14T19:00', '14T21:00', { type: 'course' });
  await add('Vendimia', '14T20:00', '16T18:00', { type: 'fair', venueId: winery.id });
  await add('Malbec secreto', '13T10:00', '13T11:00', { draft: true });
  over = await createEvent(stack, organizer, {
    title: 'Malbec de ayer',
    startsAt: inHours(stack, 1),
    endsAt: inHours(stack, 2),
  });
  stack.clock.advance({ hours: 3 });
});

const titles = async (filters) => (await stack.api.discovery.events(filters)).items.map(({ title }) => title);
const names = async (filters) => (await stack.api.discovery.venues(filters)).items.map(({ name }) => name);

test.each([
  [{ q: 'MALBEC' }, ['Noche de Malbec']],
  [{ q: 'mlabec' }, ['Noche de Malbec']],
  [{ q: 'noche malvec' }, ['Noche de Malbec']],
  [{ q: 'inicia' }, ['Iniciación']],
  [{ q: 'lujan' }, ['Vendimia']],
  [{ q: 'nandu' }, ['Vendimia']],
  [{ q: 'curso palermo' }, ['Iniciación']],
  [{ q: 'secreto' }, []],
  [{ q: "zzzz') | !a & :* \\" }, []],
  [{ eventTypes: ['course', 'fair'] }, ['Iniciación', 'Vendimia']],
  [{ venueTypes: ['winery'] }, ['Vendimia']],
  [{ zone: ' PALERMO', eventTypes: ['course'] }, ['Iniciación']],
  [{ city: 'lujan de cuyo' }, ['Vendimia']],
  [{ bounds: { south: -34, west: -70, north: -32, east: -68 } }, ['Vendimia']],
  // The first is on Saturday in UTC, and runs past midnight.
  [{ from: '2099-03-13', to: '2099-03-13' }, ['Noche de Malbec']],
  [{ from: '2099-03-14', to: '2099-03-14' }, ['Iniciación', 'Vendimia']],
  [{ from: '2099-03-15' }, ['Vendimia']],
])('%j finds %j', async (filters, expected) => {
  expect(await titles(filters)).toEqual(expected);
});

test('venues are found by text and type, and drop out when the filters are about events', async () => {
  expect(await names({})).toEqual(['Bar Tanino', 'Finca Ñandú']);
  expect(await names({ q: 'bodgea' })).toEqual(['Finca Ñandú']);
  expect(await names({ venueTypes: ['wine_bar'] })).toEqual(['Bar Tanino']);
  expect(await names({ eventTypes: ['course'] })).toEqual([]);
});

test('an event finishes by itself, and its page stays', async () => {
  await stack.catchUp();
  expect((await stack.api.discovery.event({ id: over.id })).status).toBe('finished');
  expect(await outcome(organizer.api.events.save(over))).toBe('EVENT_CLOSED');
});

test("a marker's bounds give back its listings, also when they share an address", async () => {
  const { markers, labels } = await stack.api.discovery.map({ bounds: COUNTRY });
  expect(markers.map(({ events, venues }) => [events, venues]).sort()).toEqual([
    [1, 1],
    [2, 1],
  ]);
  const { bounds } = markers.find(({ events }) => events === 2);
  expect([await titles({ bounds }), await names({ bounds })]).toEqual([
    ['Noche de Malbec', 'Iniciación'],
    ['Bar Tanino'],
  ]);
  expect(labels.map(({ name }) => name)).toContain('Buenos Aires');
  const close = await stack.api.discovery.map({
    bounds: { south: -34.62, west: -58.46, north: -34.56, east: -58.4 },
    eventTypes: ['course'],
  });
  expect(close.markers).toMatchObject([{ name: 'Iniciación', ...PALERMO.position }]);
  expect(close.labels.map(({ name }) => name)).toContain('Palermo');
});

test('thousands of events across the country are one small reply that counts them all', async () => {
  await sql`
    insert into events (id, organizer_id, title, type, description, starts_at, ends_at, address, city, zone, lat, lng, photos, buyer_limit, status, created_at)
    select gen_random_uuid(), ${organizer.id}, 'Otra', 'other', '', '2099-06-01', '2099-06-02', '', '', '', -54 + (n / 50) * 0.55, -73 + (n % 50) * 0.4, '["x"]', 1, 'published', now()
    from generate_series(0, 2999) as n`.execute(stack.ctx.db);
  const { markers } = await stack.api.discovery.map({ bounds: COUNTRY, eventTypes: ['other'] });
  expect(markers.length).toBeLessThanOrEqual(170);
  expect(markers.reduce((sum, { events }) => sum + events, 0)).toBe(3000);
});

test("an event is found by its venue's new name", async () => {
  await organizer.api.venues.save({ ...winery, name: 'Finca Guanaco' });
  await stack.catchUp();
  expect(await titles({ q: 'guanaco' })).toEqual(['Vendimia']);
});

test('a flag has its default until a row overrides it', async () => {
  expect(await stack.api.service.flags()).toEqual({ exploreMap: true });
  await stack.ctx.db.insertInto('flags').values({ name: 'exploreMap', enabled: false }).execute();
  expect(await stack.api.service.flags()).toEqual({ exploreMap: false });
});

test('neighbours across the border of a cell are one marker until the map is close enough', async () => {
  for (const lng of [-65.001, -64.999])
    await createVenue(stack, organizer, { location: { ...PALERMO, position: { lat: -30.1, lng } } });
  const venuesWithin = async (degrees) => {
    const bounds = {
      south: -30.1 - degrees,
      north: -30.1 + degrees,
      west: -65 - degrees,
      east: -65 + degrees,
    };
    return (await stack.api.discovery.map({ bounds, venueTypes: ['wine_bar'] })).markers.map(
      ({ venues }) => venues,
    );
  };
  expect([await venuesWithin(0.1), await venuesWithin(0.002)]).toEqual([[2], [1, 1]]);
});
