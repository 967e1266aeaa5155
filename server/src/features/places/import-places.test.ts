import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { distanceKm } from '@wine/contract';
import { parse } from 'csv-parse/sync';
import Fastify from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { useStack } from '../../../test/use-stack';
import { importPlaces } from './import-places';

const stack = useStack();
const run = (sources, provinces = []) => importPlaces(stack.ctx.db, { sources, provinces, onProgress() {} });
const search = async (q) => (await stack.api.places.search({ q })).items;

function file(name, content) {
  const path = join(stack.config.dataDir, name);
  writeFileSync(path, content);
  return path;
}

function block({
  id,
  name,
  province = '02',
  city = 'Ciudad Autónoma de Buenos Aires',
  zone = null,
  right,
  left,
  path,
}) {
  return JSON.stringify({
    calle: {
      id,
      nombre: name,
      provincia: { id: province },
      localidad_censal: { nombre: city },
      localidad: { nombre: zone },
    },
    altura: {
      inicio: { derecha: right[0], izquierda: left[0] },
      fin: { derecha: right[1], izquierda: left[1] },
    },
    geometria: { type: 'MultiLineString', coordinates: path },
  });
}
const ndjson = (...lines) => ['{"cantidad":1,"version":"13.0.0"}', ...lines].join('\n');
const inSalta = {
  province: '66',
  city: 'Salta',
  path: [
    [
      [-65.4, -24.8],
      [-65.4, -24.79],
    ],
  ],
};
const mayo = block({
  ...inSalta,
  id: '1',
  name: '25 DE MAYO',
  zone: 'CENTRO',
  right: [399, 301],
  left: [400, 300],
});
const HEADER = 'categoria,centroide_lat,centroide_lon,localidad_censal_nombre,nombre,provincia_id';

test('blocks replace the approximate streets of their province, interpolate backwards too, and can be rerun', async () => {
  const unnamed = block({ ...inSalta, id: '2', name: 'CALLE SN', right: [0, 0], left: [0, 0] });
  const server = Fastify().get('/cuadras.ndjson', async () => ndjson(mayo, '', unnamed));
  onTestFinished(() => server.close());
  const url = `${await server.listen({ host: '127.0.0.1', port: 0 })}/cuadras.ndjson`;
  for (const _ of [1, 2]) expect(await run([url])).toEqual({ localities: 0, streets: 1, blocks: 1 });
  const found = await search('25 de mayo 380 salta');
  expect(found).toMatchObject([{ label: '25 de Mayo 380, Centro, Salta', approximate: false }]);
  expect(found[0].lat).toBeCloseTo(-24.798, 5);
  expect(await search('25 de mayo 9000 salta')).toMatchObject([{ approximate: true }]);
  expect(await search('balcarce 500 salta')).toEqual([]);
  expect(await search('defensa 1000')).toHaveLength(1);
  expect(await stack.api.places.at({ lat: -24.796, lng: -65.4001 })).toEqual({
    city: 'Salta',
    zone: 'Centro',
  });
});

test.each([
  ['bad.ndjson', ndjson(mayo, '{"calle":'), 'line 3: it is not a JSON object'],
  ['bad.ndjson', ndjson(mayo.replace('"66"', '"99"')), 'line 2: calle.provincia.id is no province'],
  [
    'bad.csv',
    `${HEADER}\nEntidad,-24.8,-65.4,Salta,Uno,66\nEntidad,sur,-65.4,Salta,Dos,66`,
    'line 3: centroide_lat is not a number',
  ],
  ['bad.csv', 'nombre\nUno', 'line 2: categoria is missing'],
  ['bad.csv', Buffer.from(`${HEADER}\nEntidad,-24.8,-65.4,Salta,Güemes,66`, 'latin1'), 'utf-8'],
  ['empty.ndjson', '', 'holds no places'],
])('%s is refused, and changes nothing: %#', async (name, content, message) => {
  const everything = () => stack.ctx.db.selectFrom('places').select('id').orderBy('id').execute();
  const before = await everything();
  await expect(run([file(name, content)])).rejects.toThrow(message);
  expect(await everything()).toEqual(before);
});

test('a missing file and an unknown province are named', async () => {
  await expect(run(['/no/such.ndjson'])).rejects.toThrow('/no/such.ndjson: ENOENT');
  await expect(run([], ['Narnia'])).rejects.toThrow('"Narnia" is no province');
});

test("a spreadsheet's CSV reads the same, and a province filter leaves the rest alone", async () => {
  const rows = [
    HEADER.toUpperCase().replaceAll(',', ';'),
    'Entidad;-27,4;-55,9;Posadas; Villa Sarita ;54',
    ';;;;;',
    'Entidad;-34,6;-58,4;Capital;Barrio Nuevo;2',
  ];
  expect(await run([file('excel.csv', `\ufeff${rows.join('\r\n')}\r\n`)], ['MISIONES'])).toMatchObject({
    localities: 1,
  });
  expect(await search('villa sarita')).toMatchObject([
    { label: 'Villa Sarita, Posadas, Misiones', lat: -27.4 },
  ]);
  expect(await search('barrio nuevo caba')).toEqual([]);
});

describe.skipIf(!process.env.OUTSIDE_FILES)('with real data', () => {
  const data = (name) => `${process.env.OUTSIDE_FILES}/data/${name}`;

  test("Georef's NDJSON localities load", async () => {
    expect((await run([data('georef-localidades.ndjson')])).localities).toBe(4142);
    expect((await search('lujan de cuyo'))[0].label).toBe('Luján de Cuyo, Mendoza');
  });

  test('ten known lookups come out right', async () => {
    const segments = parse(readFileSync(data('caba-ciclovias.csv')), { columns: true }).map((row) =>
      block({
        id: row.codigo,
        name: row.nom_mapa,
        zone: row.barrio || row.barrio_par || null,
        right: [Number(row.alt_derini), Number(row.alt_derfin)],
        left: [Number(row.alt_izqini), Number(row.alt_izqfin)],
        path: [
          [...row.wkt.matchAll(/(-[\d.]+) (-[\d.]+)/g)].map(([, lng, lat]) => [Number(lng), Number(lat)]),
        ],
      }),
    );
    await run([data('georef-localidades.csv'), file('cuadras.ndjson', ndjson(...segments))]);
    for (const [q, lat, lng, area] of [
      ['Guatemala 5776', -34.57893, -58.43374, 'Palermo'],
      ['Jorge Luis Borges 2095', -34.58562, -58.42541, 'Palermo'],
      ['Godoy Cruz 1823', -34.58669, -58.43266, 'Palermo'],
      ['Av. Independencia 375', -34.6172, -58.37123, 'San Telmo'],
      ['Av. Corrientes 1286', -34.6039, -58.38493, 'San Nicolas'],
      ['Av. Corrientes 4800', -34.60165, -58.43347, 'Villa Crespo'],
      ['chacras de coria', -32.96948, -68.87151, 'Chacras de Coria'],
      ['lujan de cuyo', -33.03917, -68.87955, 'Luján de Cuyo'],
      ['cafayate', -26.07304, -65.97598, 'Cafayate'],
      ['san telmo', -34.62054, -58.37171, 'San Telmo'],
    ]) {
      const [place = {}] = await search(q);
      expect([
        q,
        place.zone || place.city,
        place.approximate,
        distanceKm(place, { lat, lng }) < 0.05,
      ]).toEqual([q, area, false, true]);
    }
    expect((await stack.api.places.cities({})).items[0].name).toBe('Buenos Aires');
  });
});
