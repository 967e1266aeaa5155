import { distanceKm } from '@wine/contract';
import { expect, test } from 'vitest';
import { createUser, createVenue, PALERMO } from '../../../test/builders';
import { useStack } from '../../../test/use-stack';

const stack = useStack();

test.each([
  ['', 'Buenos Aires', 'Ciudad Autónoma de Buenos Aires'],
  ['CABA', 'Buenos Aires', 'Ciudad Autónoma de Buenos Aires'],
  ['  lujan de  CUYO', 'Luján de Cuyo', 'Mendoza'],
  ['maipu, buenos aires', 'Maipú', 'Buenos Aires'],
  ['córd', 'Córdoba', 'Córdoba'],
  ['tucuman', 'San Miguel de Tucumán', 'Tucumán'],
])('the city picker reads %j', async (q, name, province) => {
  expect((await stack.api.places.cities({ q })).items[0]).toMatchObject({ name, province });
});

const best = async (q) => (await stack.api.places.search({ q })).items[0];

test.each(['Av. Corrientes 1286', 'corrientes 1286 caba', 'AVENIDA CORRIENTES al 1.286, C.A.B.A.'])(
  '%j is a bundled street, and says that it is approximate',
  async (q) => {
    const place = await best(q);
    expect(place).toMatchObject({ address: 'Av. Corrientes 1286', city: 'Buenos Aires', approximate: true });
    expect(distanceKm(place, { lat: -34.6039, lng: -58.3849 })).toBeLessThan(0.3);
  },
);

test('zones and cities are found, also with a number in their name', async () => {
  expect(await best('chacras de coria')).toMatchObject({
    kind: 'zone',
    label: 'Chacras de Coria, Luján de Cuyo, Mendoza',
  });
  expect(await best('corrientes')).toMatchObject({ kind: 'city', city: 'Corrientes' });
  expect(await best("'); -- %_")).toBeUndefined();
});

test("a published venue's address beats a guess, and a draft's is never offered", async () => {
  const owner = await createUser(stack);
  await createVenue(stack, owner);
  await createVenue(stack, owner, { draft: true, location: { ...PALERMO, address: 'Pasaje Oculto 12' } });
  expect(await best('gorriti 5100')).toMatchObject({
    kind: 'venue',
    ...PALERMO.position,
    approximate: false,
  });
  expect(await best('pasaje oculto 12')).toBeUndefined();
});

test('a position suggests a zone in town, a city in the country and nothing at sea', async () => {
  expect(await stack.api.places.at({ lat: -34.62, lng: -58.372 })).toEqual({
    city: 'Buenos Aires',
    zone: 'San Telmo',
  });
  expect(await stack.api.places.at({ lat: -34.65, lng: -68.3 })).toEqual({ city: 'San Rafael', zone: '' });
  expect(await stack.api.places.at({ lat: -45, lng: -55 })).toEqual({ city: '', zone: '' });
});
