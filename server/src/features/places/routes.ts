import { openApi } from '../../platform/api';
import type { Feature } from '../../platform/feature';
import { matchPlaces } from './find-places';
import { loadBundledPlaces } from './load-bundled';
import { guessArea } from './near';
import { addressWordsOf } from './words';

export const placeRoutes = {
  cities: openApi.places.cities.handler(async ({ context: { ctx }, input }) => ({
    items: await matchPlaces(ctx.db, addressWordsOf(input.q), ['city'], { limit: 20 }),
  })),
  at: openApi.places.at.handler(({ context: { ctx }, input }) => guessArea(ctx.db, input)),
};

export const placesFeature: Feature = { start: ({ db }) => loadBundledPlaces(db) };
