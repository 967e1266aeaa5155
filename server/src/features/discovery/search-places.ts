import type { Place } from '@wine/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/db';
import { findPlaces, type PlaceQuery } from '../places/find-places';
import { addressWordsOf, toPrefixQuery } from '../places/words';

const MOST = 8;

/** Published venues whose name or address has every word. Their owners placed the pin, so it is exact. */
async function findVenues(db: Db, text: string): Promise<Place[]> {
  const query = toPrefixQuery(addressWordsOf(text));
  if (query === '') return [];
  const { rows } = await sql<Place>`
    select 'venue' as kind, concat_ws(', ', name, nullif(address, ''), nullif(city, '')) as label, lat, lng, address, zone, city, false as approximate
    from venues where status = 'published' and search @@ to_tsquery('simple', ${query})
      and to_tsvector('simple', fold(concat_ws(' ', name, address, city))) @@ to_tsquery('simple', ${query})
    limit 3`.execute(db);
  return rows;
}

/** A venue's address beats a guess, but not a zone, a city or a surveyed house number. */
export async function searchPlaces(db: Db, query: PlaceQuery): Promise<Place[]> {
  const [places, venues] = await Promise.all([
    findPlaces(db, query),
    query.only ? [] : findVenues(db, query.q),
  ]);
  const firstGuess = places.findIndex(({ kind, approximate }) => kind === 'street' && approximate);
  return places
    .toSpliced(Math.min(firstGuess < 0 ? places.length : firstGuess, MOST - venues.length), 0, ...venues)
    .slice(0, MOST);
}
