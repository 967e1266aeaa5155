import { randomUUID } from 'node:crypto';
import {
  type DiscountCodeInput,
  type EventInput,
  type OwnEvent,
  PHOTO_UPLOAD_PATH,
  priceOrder,
  type TicketTypeInput,
  type VenueInput,
} from '@wine/contract';
import sharp from 'sharp';
import { signAccessToken } from '../src/platform/access-tokens';
import { createClient } from './client';
import type { Stack } from './stack';

export const PASSWORD = 'malbec de altura';
export const BUENOS_AIRES = {
  name: 'Buenos Aires',
  province: 'Ciudad Autónoma de Buenos Aires',
  lat: -34.61315,
  lng: -58.37723,
};
export const PALERMO = {
  address: 'Gorriti 5100',
  city: 'Buenos Aires',
  zone: 'Palermo',
  position: { lat: -34.5887, lng: -58.4321 },
};

export function signUpInput(overrides = {}) {
  const email = `${randomUUID().slice(0, 13)}@example.com`;
  return {
    email,
    password: PASSWORD,
    displayName: 'Sofía Ibáñez',
    birthDate: '1990-05-17',
    city: BUENOS_AIRES,
    language: 'en' as const,
    ...overrides,
  };
}

/** Signs up through the API. `api` stays signed in however far the clock moves. */
export async function createUser(stack: Stack, overrides = {}) {
  const input = signUpInput(overrides);
  const { challengeId } = await stack.api.accounts.signUp(input);
  const session = await stack.api.accounts.confirm({ challengeId, code: await stack.codeFor(input.email) });
  const accessToken = async () => signAccessToken(stack.ctx, session.user.id);
  return {
    ...session.user,
    password: input.password,
    session,
    accessToken,
    api: createClient(stack.url, accessToken),
  };
}
export type TestUser = Awaited<ReturnType<typeof createUser>>;

export async function linkSeller(stack: Stack, user: TestUser, options = {}) {
  const { url } = await user.api.sellers.startLink({ returnTo: 'web' });
  const { redirectUrl, collectorId } = stack.mercadoPago.authorize(url, options);
  const { code, state } = Object.fromEntries(new URL(redirectUrl).searchParams);
  await user.api.sellers.finishLink({ code, state });
  return collectorId;
}

export async function createOrganizer(stack: Stack, overrides = {}) {
  const user = await createUser(stack, { displayName: 'Cava del Pasaje', ...overrides });
  return { ...user, collectorId: await linkSeller(stack, user) };
}

export function drawPicture(background = '#6d1a3c', width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export async function upload(stack: Stack, user: TestUser, bytes: Uint8Array) {
  const body = new FormData();
  body.set('file', new Blob([bytes]), 'photo.jpg');
  return fetch(stack.url + PHOTO_UPLOAD_PATH, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${await user.accessToken()}` },
  });
}

export async function createPhoto(stack: Stack, user: TestUser): Promise<string> {
  return (await (await upload(stack, user, await drawPicture().toBuffer())).json()).id;
}

export function inHours(stack: Stack, hours: number) {
  return new Date(stack.clock.now().getTime() + hours * 3_600_000).toISOString();
}

export async function createVenue(
  stack: Stack,
  owner: TestUser,
  { draft = false, ...overrides }: Partial<VenueInput> & { draft?: boolean } = {},
) {
  const photos = overrides.photos ?? [await createPhoto(stack, owner)];
  const venue = await owner.api.venues.save({
    id: randomUUID(),
    name: 'Cava del Pasaje',
    type: 'wine_bar',
    description: '',
    location: PALERMO,
    hours: [],
    photos,
    ...overrides,
  });
  return draft ? venue : owner.api.venues.publish(venue);
}

export const GENERAL = {
  name: 'General',
  priceCents: 1_000_000,
  capacity: 50,
  salesStart: null,
  salesEnd: null,
};
export const VINO20 = { code: 'VINO20', kind: 'percent' as const, value: 20, maxUses: null, expiresAt: null };

export interface EventOptions extends Partial<EventInput> {
  ticketTypes?: Partial<TicketTypeInput>[];
  codes?: Partial<DiscountCodeInput>[];
  draft?: boolean;
}

/** A published tasting in a week, with 50 General tickets at 10,000 pesos unless told otherwise. */
export async function createEvent(
  stack: Stack,
  organizer: TestUser,
  { ticketTypes = [{}], codes = [], draft = false, ...overrides }: EventOptions = {},
) {
  const { events } = organizer.api;
  let event = await events.save({
    id: randomUUID(),
    title: 'Noche de Malbec',
    type: 'tasting',
    description: 'Seis etiquetas del Valle de Uco.',
    startsAt: inHours(stack, 168),
    endsAt: inHours(stack, 171),
    venueId: null,
    location: PALERMO,
    photos: overrides.photos ?? [await createPhoto(stack, organizer)],
    capacity: null,
    ...overrides,
  });
  for (const type of ticketTypes)
    event = await events.saveTicketType({ eventId: event.id, id: randomUUID(), ...GENERAL, ...type });
  for (const code of codes)
    event = await events.saveDiscountCode({ eventId: event.id, id: randomUUID(), ...VINO20, ...code });
  return draft ? event : events.publish({ id: event.id });
}

/** A request for `quantities` of the event's types, in order, at the total that a buyer would be shown. */
export function holdInput(event: OwnEvent, quantities: number | number[] = 1, code?: string) {
  const items = [quantities].flat().map((qty, index) => ({
    ticketTypeId: event.ticketTypes[index].id,
    qty,
    unitCents: event.ticketTypes[index].priceCents,
  }));
  const discount = event.discountCodes.find((candidate) => candidate.code === code) ?? null;
  const { totalCents } = priceOrder(items, discount, 200);
  return {
    eventId: event.id,
    idempotencyKey: randomUUID(),
    items: items.filter(({ qty }) => qty > 0),
    code,
    totalCents,
  };
}

export async function startCheckout(
  buyer: TestUser,
  event: OwnEvent,
  quantities?: number | number[],
  code?: string,
) {
  const order = await buyer.api.orders.hold(holdInput(event, quantities, code));
  return { order, ...(await buyer.api.payments.checkout({ id: order.id, returnTo: 'web' })) };
}

/** Holds, pays if there is anything to pay, and returns the order's tickets. */
export async function buyTickets(
  stack: Stack,
  buyer: TestUser,
  event: OwnEvent,
  quantities?: number | number[],
  code?: string,
) {
  const order = await buyer.api.orders.hold(holdInput(event, quantities, code));
  if (order.totalCents > 0) {
    const { url } = await buyer.api.payments.checkout({ id: order.id, returnTo: 'web' });
    await stack.mercadoPago.pay(url, 'approved');
  }
  return (await buyer.api.tickets.mine({ limit: 200 })).items.filter(({ orderId }) => orderId === order.id);
}

/** Registers a push token for a sign-in, as the phone app does, and returns it. */
export async function registerPhone(user: TestUser, { sessionId } = user.session) {
  const token = `ExponentPushToken[${randomUUID()}]`;
  await user.api.notifications.registerDevice({ token, sessionId });
  return token;
}
