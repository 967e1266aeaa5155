import { foldText } from '@wine/contract';
import type { Row } from '../../platform/tables';
import { CAPITAL } from './provinces';
import { addressWordsOf } from './words';

/** No source has populations, so this list ranks the largest cities and the wine towns. */
const MAIN_CITIES = [
  `Buenos Aires, ${CAPITAL}`,
  'Mendoza, Mendoza',
  'Córdoba, Córdoba',
  'Rosario, Santa Fe',
  'Salta, Salta',
  'La Plata, Buenos Aires',
  'Mar del Plata, Buenos Aires',
  'Luján de Cuyo, Mendoza',
  'Maipú, Mendoza',
  'San Rafael, Mendoza',
  'Cafayate, Salta',
  'San Juan, San Juan',
  'Neuquén, Neuquén',
  'San Miguel de Tucumán, Tucumán',
].map(foldText);

/** The sources put the capital on its river bank, where half of a map would be water. */
const MIDDLE_OF_CAPITAL = { lat: -34.603, lng: -58.418 };

export type PlaceFacts = Pick<
  Row<'places'>,
  'kind' | 'name' | 'city' | 'province' | 'lat' | 'lng' | 'approximate'
>;

/** Adds what search needs. A zone or a street is as prominent as its city. */
export function toPlaceRow(facts: PlaceFacts): Omit<Row<'places'>, 'id' | 'streetKey'> {
  const { name, city, province } = facts;
  const area = foldText(`${city} ${province}`);
  const rank = MAIN_CITIES.indexOf(area);
  return {
    ...facts,
    ...(facts.kind === 'city' && province === CAPITAL && MIDDLE_OF_CAPITAL),
    nameKey: addressWordsOf(name).join(' '),
    searchText: `${foldText(name)} ${area}${province === CAPITAL ? ' caba capital federal' : ''}`,
    prominence: rank < 0 ? 0 : 100 - rank,
  };
}
