import * as v from 'valibot';
import { ById, Done, Id, pageOf, pageQuery, When } from '../fields';
import { userRoute } from '../route';
import { EventCard, VenueCard } from './discovery';

export const AgendaItem = v.object({ ...EventCard.entries, hasTickets: v.boolean() });
export type AgendaItem = v.InferOutput<typeof AgendaItem>;

const AgendaState = v.object({ isInAgenda: v.boolean(), hasTickets: v.boolean() });

export const agenda = {
  list: userRoute(
    'GET',
    '/agenda',
    'Saved and purchased events: those not over, soonest first, or past ones, latest first',
  )
    .input(v.object({ ...pageQuery, when: When }))
    .output(pageOf(AgendaItem)),
  get: userRoute('GET', '/agenda/{id}', 'Whether an event is in my agenda').input(ById).output(AgendaState),
  add: userRoute('PUT', '/agenda/{id}', 'Add an event to my agenda').input(ById).output(AgendaState),
  remove: userRoute('DELETE', '/agenda/{id}', 'Take an event off my agenda; its tickets stay valid')
    .input(ById)
    .output(AgendaState),
};

export const Favourite = v.object({ ...VenueCard.entries, notify: v.boolean() });
export type Favourite = v.InferOutput<typeof Favourite>;

const FavouriteState = v.object({ isFavourite: v.boolean() });

export const favourites = {
  list: userRoute('GET', '/favourites', 'The venues that I follow, newest first')
    .input(v.object(pageQuery))
    .output(pageOf(Favourite)),
  get: userRoute('GET', '/favourites/{id}', 'Whether I follow a venue').input(ById).output(FavouriteState),
  save: userRoute('PUT', '/favourites/{id}', 'Follow a venue, or switch its notifications')
    .input(v.object({ id: Id, notify: v.optional(v.boolean(), true) }))
    .output(FavouriteState),
  remove: userRoute('DELETE', '/favourites/{id}', 'Stop following a venue')
    .input(ById)
    .output(FavouriteState),
};

/** The data of a push, beside its visible text. */
export const PushData = v.object({
  type: v.picklist(['new_event', 'reminder']),
  eventId: Id,
  venueId: v.nullish(v.string()),
});
export type PushData = v.InferOutput<typeof PushData>;

export const InboxItem = v.object({
  id: v.string(),
  ...PushData.entries,
  title: v.string(),
  body: v.string(),
  createdAt: v.string(),
  isRead: v.boolean(),
});
export type InboxItem = v.InferOutput<typeof InboxItem>;

export const notifications = {
  inbox: userRoute('GET', '/notifications', 'Every notification sent to me, newest first')
    .input(v.object(pageQuery))
    .output(pageOf(InboxItem)),
  markRead: userRoute(
    'POST',
    '/notifications/{id}/read',
    'Mark this notification, and all before it, as read',
  )
    .input(ById)
    .output(Done),
  registerDevice: userRoute('POST', '/devices', 'Send my pushes to this device until this sign-in ends')
    .input(
      v.object({
        token: v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[\w-]{1,100}]$/, 'invalid')),
        sessionId: Id,
      }),
    )
    .output(Done),
};
