import * as v from 'valibot';
import { ById, Done, Id, integer, line, pageOf, pageQuery, paragraphs } from '../fields';
import { limits } from '../limits';
import { userRoute } from '../route';
import { Location } from './listing';
import { PhotoIds } from './photos';

export const venueTypes = ['wine_shop', 'wine_bar', 'winery', 'other'] as const;
export type VenueType = (typeof venueTypes)[number];

const TimeOfDay = v.pipe(v.string('required'), v.isoTime('invalid'));

/** Day 0 is Sunday. A day may have several; one that closes at or before it opens ends the next day. */
export const Shift = v.object({ day: integer(0, 6), open: TimeOfDay, close: TimeOfDay });
export type Shift = v.InferOutput<typeof Shift>;

export const VenueInput = v.object({
  name: line(limits.nameLength),
  type: v.picklist(venueTypes, 'required'),
  description: paragraphs(limits.descriptionLength),
  location: Location,
  hours: v.pipe(v.array(Shift), v.maxLength(limits.shiftsPerVenue, 'too_many')),
  photos: PhotoIds,
});
export type VenueInput = v.InferOutput<typeof VenueInput>;

export const Venue = v.object({
  id: v.string(),
  ...VenueInput.entries,
  status: v.picklist(['draft', 'published', 'archived']),
});
export type Venue = v.InferOutput<typeof Venue>;

export const venues = {
  mine: userRoute('GET', '/organizer/venues', 'My venues, newest first')
    .input(v.object(pageQuery))
    .output(pageOf(Venue)),
  get: userRoute('GET', '/organizer/venues/{id}', 'One of my venues').input(ById).output(Venue),
  save: userRoute(
    'PUT',
    '/organizer/venues/{id}',
    'Create a draft under an id that the caller makes up, or edit a venue',
  )
    .input(v.object({ id: Id, ...VenueInput.entries }))
    .output(Venue),
  publish: userRoute('POST', '/organizer/venues/{id}/publish', 'Publish a venue').input(ById).output(Venue),
  unpublish: userRoute(
    'POST',
    '/organizer/venues/{id}/unpublish',
    'Turn a venue with no published event into a draft',
  )
    .input(ById)
    .output(Venue),
  remove: userRoute('DELETE', '/organizer/venues/{id}', 'Delete a venue that has no events')
    .input(ById)
    .output(Done),
};
