import { userApi } from '../../platform/api';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { venueChangedQueue } from '../venues/edit-venue';
import { removeDiscountCode, saveDiscountCode } from './edit-discount-code';
import { followVenue, publishEvent, removeEvent, saveEvent, unpublishEvent } from './edit-event';
import { removeTicketType, saveTicketType } from './edit-ticket-type';
import { readOwnEvent } from './own-event';

const { events } = userApi;

export const eventRoutes = {
  get: events.get.handler(({ context: { ctx, userId }, input }) =>
    readOwnEvent(ctx, ctx.db, userId, input.id),
  ),
  save: events.save.handler(({ context: { ctx, userId }, input }) => saveEvent(ctx, userId, input)),
  publish: events.publish.handler(({ context: { ctx, userId }, input }) =>
    publishEvent(ctx, userId, input.id),
  ),
  unpublish: events.unpublish.handler(({ context: { ctx, userId }, input }) =>
    unpublishEvent(ctx, userId, input.id),
  ),
  remove: events.remove.handler(async ({ context: { ctx, userId }, input }) => {
    await removeEvent(ctx, userId, input.id);
    return {};
  }),
  saveTicketType: events.saveTicketType.handler(({ context: { ctx, userId }, input }) =>
    saveTicketType(ctx, userId, input),
  ),
  removeTicketType: events.removeTicketType.handler(({ context: { ctx, userId }, input }) =>
    removeTicketType(ctx, userId, input),
  ),
  saveDiscountCode: events.saveDiscountCode.handler(({ context: { ctx, userId }, input }) =>
    saveDiscountCode(ctx, userId, input),
  ),
  removeDiscountCode: events.removeDiscountCode.handler(({ context: { ctx, userId }, input }) =>
    removeDiscountCode(ctx, userId, input),
  ),
};

async function finishEvents({ db, clock }: Context): Promise<void> {
  await db
    .updateTable('events')
    .set({ status: 'finished' })
    .where('status', '=', 'published')
    .where('endsAt', '<=', clock.now())
    .execute();
}

export const eventsFeature: Feature = {
  start: (ctx) => ctx.jobs.work(venueChangedQueue, ({ venueId }) => followVenue(ctx, venueId)),
  sweeps: [{ everySeconds: 60, run: finishEvents }],
};
