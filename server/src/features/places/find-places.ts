import type { Place } from '@wine/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/db';
import type { Row } from '../../platform/tables';
import { locateNumber } from './geometry';
import { guessArea } from './near';
import { CAPITAL } from './provinces';
import { addressWordsOf, toPrefixQuery } from './words';

const MOST = 8;

export interface PlaceQuery {
  q: string;
  only?: 'areas';
  lat?: number;
  lng?: number;
}

type Match = Row<'places'> & { block: Pick<Row<'blocks'>, 'sides' | 'path' | 'zone'> | null };

/** Best first: the typed words are its name, then start its name, then the place is close by or well known. */
export async function matchPlaces(
  db: Db,
  words: string[],
  kinds: Match['kind'][],
  options: Partial<PlaceQuery> & { number?: number; limit?: number },
): Promise<Match[]> {
  const { number = null, lat = null, lng = null, limit = MOST } = options;
  const text = words.join(' ');
  const { rows } = await sql<Match>`
    select id, kind, name, city, province, lat, lng, approximate, block from places left join lateral (
      select json_build_object('sides', sides, 'path', path, 'zone', zone) as block from blocks
      where ${number}::int is not null and street_id = places.id and low <= ${number} and high >= ${number} - 1
      order by high < ${number}, not exists (
        select from jsonb_array_elements(sides) as side where (side -> 0)::int % 2 = ${number} % 2
          and ${number} between symmetric (side -> 0)::int and (side -> 1)::int
      ), low desc limit 1
    ) as found on true
    where kind = any(${kinds}::text[]) and ${text === '' ? sql`kind <> 'street' and prominence > 0` : sql`search @@ to_tsquery('simple', ${toPrefixQuery(words)})`}
    order by block is null,
      name_key = ${text} and kind <> 'street' desc,
      ' ' || name_key like ${`% ${words[0] ?? ''}%`} desc,
      ${text} || ' ' like name_key || ' %' and kind <> 'street' and prominence > 0 desc,
      coalesce(point(lng, lat) <-> point(${lng}, ${lat}) < 0.3, false) desc,
      prominence desc, kind, length(name), id
    limit ${limit}`.execute(db);
  return rows;
}

async function toPlace(
  db: Db,
  { kind, name, city, province, block, ...match }: Match,
  number?: number,
): Promise<Place> {
  const { lat, lng } = block && number ? locateNumber(block.path, block.sides, number) : match;
  const address = kind === 'street' ? [name, number].filter(Boolean).join(' ') : '';
  const zone =
    kind === 'zone' ? name : block?.zone || (block ? (await guessArea(db, { lat, lng })).zone : '');
  const label = [...new Set([address, zone, city, province === CAPITAL ? '' : province])]
    .filter(Boolean)
    .join(', ');
  return {
    kind,
    label,
    lat,
    lng,
    address,
    zone,
    city,
    approximate: match.approximate || (kind === 'street' && !block),
  };
}

/** A number may be a house's or part of a name, as in "25 de Mayo", so both readings are tried. */
export async function findPlaces(db: Db, query: PlaceQuery): Promise<Place[]> {
  const words = addressWordsOf(query.q);
  if (query.only)
    return Promise.all(
      (await matchPlaces(db, words, ['city', 'zone'], query)).map((match) => toPlace(db, match)),
    );
  if (words.join('').length < 3) return [];
  const at = words.findLastIndex((word, index) => index > 0 && /^[1-9]\d{0,4}$/.test(word));
  const number = Number(words[at]);
  const [numbered, whole] = await Promise.all([
    at < 0 ? [] : matchPlaces(db, words.toSpliced(at, 1), ['street'], { ...query, number }),
    matchPlaces(db, words, ['city', 'zone', 'street'], query),
  ]);
  const houses = (hasBlock: boolean): Promise<Place>[] =>
    numbered.filter(({ block }) => Boolean(block) === hasBlock).map((match) => toPlace(db, match, number));
  return (
    await Promise.all([...houses(true), ...whole.map((match) => toPlace(db, match)), ...houses(false)])
  ).slice(0, MOST);
}
