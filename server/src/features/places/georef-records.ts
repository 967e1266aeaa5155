import * as v from 'valibot';
import type { Path, Side } from './geometry';
import type { PlaceFacts } from './place-row';
import { CAPITAL, findProvince } from './provinces';

export interface Block {
  kind: 'block';
  streetKey: string;
  name: string;
  city: string;
  province: string;
  zone: string;
  sides: Side[];
  path: Path;
}

const SMALL_WORDS = /(?<= )(De|Del|La|Las|Los|El|Y)(?= )/g;

/** Some releases write names in capitals. */
function tidy(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name
    .toLowerCase()
    .replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(SMALL_WORDS, (word) => word.toLowerCase());
}

const Text = v.pipe(
  v.string(),
  v.regex(/^[^\0\p{Cs}]{0,200}$/u, 'is not a name'),
  v.transform((name) => name.replace(/\s+/g, ' ').trim()),
  v.normalize('NFC'),
  v.transform(tidy),
);
const Name = v.pipe(Text, v.nonEmpty('is empty'));
const Named = v.nullish(v.object({ nombre: v.nullish(Text) }));
const Province = v.pipe(
  v.union([v.string(), v.number()]),
  v.toString(),
  v.transform(findProvince),
  v.string('is no province of Argentina'),
);
const Degrees = (most: number) => v.pipe(v.number('is not a number'), v.minValue(-most), v.maxValue(most));
const TypedDegrees = (most: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('is empty'),
    v.transform((text) => Number(text.replace(',', '.'))),
    Degrees(most),
  );
const HouseNumber = v.nullish(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(9_999_999)), 0);
const Ends = v.object({ derecha: HouseNumber, izquierda: HouseNumber });

/** Georef has several names for the capital, and none is what people call it. */
const cityName = (province: string, name: string): string => (province === CAPITAL ? 'Buenos Aires' : name);

function toLocality(
  category: string,
  name: string,
  within: string | null | undefined,
  rest: Pick<PlaceFacts, 'province' | 'lat' | 'lng'>,
): PlaceFacts {
  const isZone = /^entidad/i.test(category);
  const city = cityName(rest.province, (isZone && within) || name);
  return { ...rest, kind: isZone ? 'zone' : 'city', name: isZone ? name : city, city, approximate: false };
}

export const CsvLocality = v.pipe(
  v.object(
    {
      categoria: Text,
      nombre: Name,
      localidad_censal_nombre: v.optional(Text),
      provincia_id: Province,
      centroide_lat: TypedDegrees(90),
      centroide_lon: TypedDegrees(180),
    },
    'is missing',
  ),
  v.transform((row) =>
    toLocality(row.categoria, row.nombre, row.localidad_censal_nombre, {
      province: row.provincia_id,
      lat: row.centroide_lat,
      lng: row.centroide_lon,
    }),
  ),
);

export const JsonLocality = v.pipe(
  v.object(
    {
      categoria: Text,
      nombre: Name,
      localidad_censal: Named,
      provincia: v.object({ id: Province }),
      centroide: v.object({ lat: Degrees(90), lon: Degrees(180) }),
    },
    'is missing',
  ),
  v.transform(({ categoria, nombre, localidad_censal, provincia, centroide }) => {
    // The nested name keeps the accents that the capitalised one lost.
    const within = localidad_censal?.nombre;
    const name = within?.localeCompare(nombre, 'es', { sensitivity: 'base' }) === 0 ? within : nombre;
    return toLocality(categoria, name, within, {
      province: provincia.id,
      lat: centroide.lat,
      lng: centroide.lon,
    });
  }),
);

export const JsonBlock = v.pipe(
  v.object(
    {
      calle: v.object(
        {
          id: v.pipe(v.union([Text, v.number()]), v.toString()),
          nombre: v.nullish(Text, ''),
          provincia: v.object({ id: Province }),
          departamento: Named,
          localidad_censal: Named,
          localidad: Named,
        },
        'is missing',
      ),
      altura: v.object({ inicio: Ends, fin: Ends }),
      geometria: v.object({
        coordinates: v.pipe(
          v.array(v.pipe(v.array(v.tuple([Degrees(180), Degrees(90)])), v.nonEmpty())),
          v.nonEmpty('has no points'),
        ),
      }),
    },
    'is missing',
  ),
  v.transform(({ calle, altura: { inicio, fin }, geometria }): Block => {
    const province = calle.provincia.id;
    const city = cityName(province, calle.localidad_censal?.nombre || calle.departamento?.nombre || province);
    const zone = calle.localidad?.nombre ?? '';
    // A missing number is 0, but so is the start of a street's first block.
    const sides = (['derecha', 'izquierda'] as const).flatMap((side): Side[] => {
      const [first, last] = [inicio[side], fin[side]];
      const known = first || last;
      const missing = known <= 200 ? 2 - (known % 2) : known;
      return known === 0 ? [] : [[first || missing, last || missing]];
    });
    return {
      kind: 'block',
      // One street can go by several names along its length.
      streetKey: `${calle.id} ${calle.nombre}`,
      name: calle.nombre,
      city,
      province,
      zone: zone === city ? '' : zone,
      sides,
      path: geometria.coordinates.flat(),
    };
  }),
);
