import * as v from 'valibot';
import { ById, Cents, Done, Id, Instant, integer, line, paragraphs, requiredLine } from '../fields';
import { DEFAULT_BUYER_LIMIT, limits } from '../limits';
import { userRoute } from '../route';
import { discountCodeKey } from '../rules/price';
import { Location } from './listing';
import { PhotoIds } from './photos';

export const eventTypes = ['tasting', 'fair', 'course', 'experience', 'other'] as const;
export type EventType = (typeof eventTypes)[number];

export const EventStatus = v.picklist(['draft', 'published', 'cancelled', 'finished']);
export type EventStatus = v.InferOutput<typeof EventStatus>;

const Capacity = integer(1, limits.capacity);

export const EventInput = v.object({
  title: line(limits.nameLength),
  type: v.picklist(eventTypes, 'required'),
  description: paragraphs(limits.descriptionLength),
  startsAt: v.nullable(Instant),
  endsAt: v.nullable(Instant),
  /** One of the organizer's own venues, whose location then replaces `location`. */
  venueId: v.nullable(Id),
  location: Location,
  photos: PhotoIds,
  /** Shared by all ticket types; null leaves each to its own. */
  capacity: v.nullable(Capacity),
  buyerLimit: v.optional(integer(1, limits.ticketsPerBuyer), DEFAULT_BUYER_LIMIT),
});
export type EventInput = v.InferOutput<typeof EventInput>;

export const TicketTypeInput = v.object({
  name: requiredLine(limits.nameLength),
  priceCents: Cents,
  capacity: Capacity,
  /** Null: from publication. */
  salesStart: v.nullable(Instant),
  /** Null: until the event ends. */
  salesEnd: v.nullable(Instant),
});
export type TicketTypeInput = v.InferOutput<typeof TicketTypeInput>;

export const DiscountCodeText = v.pipe(
  requiredLine(40),
  v.check((code) => discountCodeKey(code) !== '', 'invalid_code'),
);

export const DiscountKind = v.picklist(['percent', 'fixed'], 'required');

export const DiscountCodeInput = v.object({
  code: v.pipe(DiscountCodeText, v.toUpperCase(), v.maxLength(40, 'too_long')),
  kind: DiscountKind,
  /** A whole percentage, or centavos off the order. */
  value: integer(1, limits.priceCents),
  maxUses: v.nullable(Capacity),
  expiresAt: v.nullable(Instant),
});
export type DiscountCodeInput = v.InferOutput<typeof DiscountCodeInput>;

const stock = { sold: v.number(), held: v.number() };

export const TicketType = v.object({ id: v.string(), ...TicketTypeInput.entries, ...stock });
export type TicketType = v.InferOutput<typeof TicketType>;

/** `used` counts paid orders and open holds. */
export const DiscountCode = v.object({ id: v.string(), ...DiscountCodeInput.entries, used: v.number() });
export type DiscountCode = v.InferOutput<typeof DiscountCode>;

export const OwnEvent = v.object({
  id: v.string(),
  ...EventInput.entries,
  ...stock,
  status: EventStatus,
  venueName: v.nullable(v.string()),
  hasOrders: v.boolean(),
  ticketTypes: v.array(TicketType),
  discountCodes: v.array(DiscountCode),
});
export type OwnEvent = v.InferOutput<typeof OwnEvent>;

const part = { eventId: Id, id: Id };

export const events = {
  get: userRoute('GET', '/organizer/events/{id}', 'One of my events, with its ticket types and codes')
    .input(ById)
    .output(OwnEvent),
  save: userRoute(
    'PUT',
    '/organizer/events/{id}',
    'Create a draft under an id that the caller makes up, or edit an event',
  )
    .input(v.object({ id: Id, ...EventInput.entries }))
    .output(OwnEvent),
  publish: userRoute('POST', '/organizer/events/{id}/publish', 'Publish an event')
    .input(ById)
    .output(OwnEvent),
  unpublish: userRoute(
    'POST',
    '/organizer/events/{id}/unpublish',
    'Turn an event with no orders into a draft',
  )
    .input(ById)
    .output(OwnEvent),
  remove: userRoute('DELETE', '/organizer/events/{id}', 'Delete an event that has no orders')
    .input(ById)
    .output(Done),
  saveTicketType: userRoute(
    'PUT',
    '/organizer/events/{eventId}/ticket-types/{id}',
    'Create or edit a ticket type',
  )
    .input(v.object({ ...part, ...TicketTypeInput.entries }))
    .output(OwnEvent),
  removeTicketType: userRoute(
    'DELETE',
    '/organizer/events/{eventId}/ticket-types/{id}',
    'Delete a ticket type that has no orders',
  )
    .input(v.object(part))
    .output(OwnEvent),
  saveDiscountCode: userRoute(
    'PUT',
    '/organizer/events/{eventId}/discount-codes/{id}',
    'Create or edit a discount code',
  )
    .input(v.object({ ...part, ...DiscountCodeInput.entries }))
    .output(OwnEvent),
  removeDiscountCode: userRoute(
    'DELETE',
    '/organizer/events/{eventId}/discount-codes/{id}',
    'Delete a code that no order has used',
  )
    .input(v.object(part))
    .output(OwnEvent),
};
