import { sql } from 'kysely';
import { accountRoutes, accountsFeature } from './features/accounts/routes';
import { agendaFeature, agendaRoutes } from './features/agenda/routes';
import { discoveryFeature, discoveryRoutes, placeSearchRoute } from './features/discovery/routes';
import { doorRoutes } from './features/door/routes';
import { eventRoutes, eventsFeature } from './features/events/routes';
import { favouriteRoutes, favouritesFeature } from './features/favourites/routes';
import { flagsRoute } from './features/flags/routes';
import { notificationRoutes, notificationsFeature } from './features/notifications/routes';
import { orderRoutes, ordersFeature } from './features/orders/routes';
import { paymentRoutes, paymentsFeature } from './features/payments/routes';
import { photosFeature } from './features/photos/routes';
import { placeRoutes, placesFeature } from './features/places/routes';
import { salesRoutes } from './features/sales/routes';
import { sellerRoutes, sellersFeature } from './features/sellers/routes';
import { ticketRoutes, ticketsFeature } from './features/tickets/routes';
import { venueRoutes } from './features/venues/routes';
import { openApi } from './platform/api';
import type { Feature } from './platform/feature';

const serviceRoutes = {
  flags: flagsRoute,
  health: openApi.service.health.handler(async ({ context: { ctx } }) => {
    await sql`select 1`.execute(ctx.db);
    return { status: 'ok' };
  }),
  config: openApi.service.config.handler(({ context: { ctx } }) => {
    const { simulatedPayments, minimumChargeCents, feePercent, mapStyleUrl } = ctx.config;
    const utcOffset = ctx.clock.format(ctx.clock.now()).slice(-6);
    return { simulatedPayments, minimumChargeCents, feePercent, mapStyleUrl, utcOffset };
  }),
};

export const router = openApi.router({
  service: serviceRoutes,
  accounts: accountRoutes,
  places: { ...placeRoutes, search: placeSearchRoute },
  sellers: sellerRoutes,
  venues: venueRoutes,
  events: eventRoutes,
  discovery: discoveryRoutes,
  tickets: ticketRoutes,
  orders: orderRoutes,
  payments: paymentRoutes,
  door: doorRoutes,
  sales: salesRoutes,
  agenda: agendaRoutes,
  favourites: favouriteRoutes,
  notifications: notificationRoutes,
});

export const features: Feature[] = [
  accountsFeature,
  placesFeature,
  photosFeature,
  notificationsFeature,
  sellersFeature,
  eventsFeature,
  discoveryFeature,
  favouritesFeature,
  agendaFeature,
  ticketsFeature,
  ordersFeature,
  paymentsFeature,
];
