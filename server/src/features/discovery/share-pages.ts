import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_SCHEME, ById, type EventDetail, type Location, type VenueDetail } from '@wine/contract';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { Context } from '../../platform/context';
import { previewPath } from '../photos/store-photo';
import { readEventDetail } from './event-card';
import { readVenueDetail } from './venue-card';

interface Page {
  name: string;
  summary: string;
  coverPhoto: string;
  /** Its schema.org fields, besides name, picture and address. */
  data: object;
}

const DAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const VENUE_TYPES = {
  wine_shop: 'LiquorStore',
  wine_bar: 'BarOrPub',
  winery: 'Winery',
  other: 'LocalBusiness',
};

const oneLine = ({ address, zone, city }: Location): string =>
  [address, zone, city].filter(Boolean).join(', ');

function placeData({ address, city, position }: Location): object {
  return {
    address: {
      '@type': 'PostalAddress',
      streetAddress: address,
      addressLocality: city,
      addressCountry: 'AR',
    },
    geo: { '@type': 'GeoCoordinates', latitude: position?.lat, longitude: position?.lng },
  };
}

function eventPage(ctx: Context, event: EventDetail): Page {
  const { location, priceRange } = event;
  const where = event.venue?.name ?? oneLine(location);
  const data = {
    '@type': 'Event',
    description: event.description,
    startDate: event.startsAt,
    endDate: event.endsAt,
    typicalAgeRange: '18-',
    location: { '@type': 'Place', name: where, ...placeData(location) },
    organizer: { '@type': 'Organization', name: event.organizerName },
    offers: priceRange
      ? {
          '@type': 'AggregateOffer',
          priceCurrency: 'ARS',
          lowPrice: priceRange.minCents / 100,
          highPrice: priceRange.maxCents / 100,
        }
      : undefined,
  };
  return {
    name: event.title,
    summary: `${ctx.clock.describe(new Date(event.startsAt), 'es')} · ${where}`,
    coverPhoto: event.coverPhoto,
    data,
  };
}

function venuePage({ name, type, description, location, hours, coverPhoto }: VenueDetail): Page {
  const openingHoursSpecification = hours.map(({ day, open, close }) => ({
    '@type': 'OpeningHoursSpecification',
    dayOfWeek: DAYS[day],
    opens: open,
    closes: close,
  }));
  return {
    name,
    summary: oneLine(location),
    coverPhoto,
    data: { '@type': VENUE_TYPES[type], description, ...placeData(location), openingHoursSpecification },
  };
}

function headOf({ config }: Context, path: string, { name, summary, coverPhoto, data }: Page): string {
  const [url, image, appUrl] = [
    config.publicUrl + path,
    config.publicUrl + previewPath(coverPhoto),
    `${APP_SCHEME}:/${path}`,
  ];
  const properties = {
    'og:site_name': 'Wine Events',
    'og:type': 'website',
    'og:title': name,
    'og:description': summary,
    'og:url': url,
    'og:image': image,
    'al:ios:url': appUrl,
    'al:android:url': appUrl,
  };
  const json = JSON.stringify({ '@context': 'https://schema.org', name, url, image, ...data }).replaceAll(
    '<',
    '\\u003c',
  );
  return [
    `<title>${escapeHtml(name)} · Wine Events</title>`,
    `<meta name="description" content="${escapeHtml(summary)}"><meta name="twitter:card" content="summary_large_image">`,
    ...Object.entries(properties).map(
      ([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}">`,
    ),
    `<link rel="canonical" href="${escapeHtml(url)}"><script type="application/ld+json">${json}</script>`,
  ].join('\n');
}

/** The web app's own page, with a head that chat apps and search engines can read without running it. */
export function mountSharePages(app: FastifyInstance, ctx: Context, webDir: string): void {
  const readers = {
    events: async (id: string) => eventPage(ctx, await readEventDetail(ctx, id)),
    venues: async (id: string) => venuePage(await readVenueDetail(ctx, id)),
  };
  for (const [kind, read] of Object.entries(readers)) {
    app.get(`/${kind}/:id`, async ({ params }, reply) => {
      const html = await readFile(join(webDir, 'index.html'), 'utf8');
      reply.type('text/html; charset=utf-8');
      const page =
        v.is(ById, params) &&
        (await read(params.id).catch((error: { code?: string }) =>
          error.code === 'NOT_FOUND' ? null : Promise.reject(error),
        ));
      if (!page) return reply.status(404).send(html);
      return html.replace(/<title>.*?<\/title>/, () => headOf(ctx, `/${kind}/${params.id}`, page));
    });
  }
}
