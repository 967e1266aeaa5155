import { foldText } from '@wine/contract';
import { sql } from 'kysely';
import { openApi } from '../../platform/api';
import type { Feature } from '../../platform/feature';
import { loadBundledCities } from './bundled-cities';

export const placeRoutes = {
  cities: openApi.places.cities.handler(async ({ context: { ctx }, input }) => {
    const text = foldText(input.q);
    const words = text.split(' ').map((word) => `% ${word}%`);
    const items = await ctx.db
      .selectFrom('places')
      .select(['name', 'province', 'lat', 'lng'])
      .where(sql<boolean>`' ' || search_text like all(${words}::text[])`)
      .$if(text === '', (query) => query.where('prominence', '>', 0))
      .orderBy(
        sql`search_text like ${`${text}%`} or (prominence > 0 and search_text like ${`% ${text}%`} and length(${text}) > 3)`,
        'desc',
      )
      .orderBy('prominence', 'desc')
      .orderBy(sql`length(name)`)
      .orderBy('searchText')
      .limit(20)
      .execute();
    return { items };
  }),
};

export const placesFeature: Feature = { start: loadBundledCities };
