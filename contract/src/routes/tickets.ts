import * as v from 'valibot';
import { pageOf, pageQuery } from '../fields';
import { userRoute } from '../route';
import { Location } from './listing';

export const TicketStatus = v.picklist(['valid', 'used', 'void']);
export type TicketStatus = v.InferOutput<typeof TicketStatus>;

/** Whole in itself, so that a phone can show it with no network. */
export const Ticket = v.object({
  id: v.string(),
  orderId: v.string(),
  status: TicketStatus,
  usedAt: v.nullable(v.string()),
  holderName: v.string(),
  ticketTypeName: v.string(),
  qrPayload: v.string(),
  shortCode: v.string(),
  event: v.object({
    id: v.string(),
    title: v.string(),
    startsAt: v.string(),
    endsAt: v.string(),
    venueName: v.nullable(v.string()),
    location: Location,
    coverPhoto: v.string(),
  }),
});
export type Ticket = v.InferOutput<typeof Ticket>;

export const tickets = {
  mine: userRoute('GET', '/tickets', 'The tickets that I hold, newest first')
    .input(v.object(pageQuery))
    .output(pageOf(Ticket)),
};
