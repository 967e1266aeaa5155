import { expect, test } from 'vitest';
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
