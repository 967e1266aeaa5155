import { foldText } from '@wine/contract';

export const CAPITAL = 'Ciudad Autónoma de Buenos Aires';

/** Each with its INDEC id, which Georef uses, and its GeoNames code. */
export const provinces = (
  [
    [CAPITAL, '02', '07'],
    ['Buenos Aires', '06', '01'],
    ['Catamarca', '10', '02'],
    ['Córdoba', '14', '05'],
    ['Corrientes', '18', '06'],
    ['Chaco', '22', '03'],
    ['Chubut', '26', '04'],
    ['Entre Ríos', '30', '08'],
    ['Formosa', '34', '09'],
    ['Jujuy', '38', '10'],
    ['La Pampa', '42', '11'],
    ['La Rioja', '46', '12'],
    ['Mendoza', '50', '13'],
    ['Misiones', '54', '14'],
    ['Neuquén', '58', '15'],
    ['Río Negro', '62', '16'],
    ['Salta', '66', '17'],
    ['San Juan', '70', '18'],
    ['San Luis', '74', '19'],
    ['Santa Cruz', '78', '20'],
    ['Santa Fe', '82', '21'],
    ['Santiago del Estero', '86', '22'],
    ['Tucumán', '90', '24'],
    ['Tierra del Fuego', '94', '23'],
  ] as const
).map(([name, indec, geonames]) => ({
  name: name as string,
  indec: indec as string,
  geonames: geonames as string,
}));

const byAlias = new Map([
  ...provinces.flatMap(({ name, indec }) =>
    [foldText(name), indec, String(Number(indec))].map((alias) => [alias, name] as const),
  ),
  ['caba', CAPITAL],
  ['capital federal', CAPITAL],
]);

/** By name, however it is typed, or by INDEC id, with or without the zero that a spreadsheet drops. */
export function findProvince(nameOrId: string): string | undefined {
  return byAlias.get(nameOrId) ?? byAlias.get(foldText(nameOrId));
}
