import type { Problem } from '../problems';
import type { DiscountCodeInput, EventInput, TicketTypeInput } from '../routes/events';
import type { VenueInput } from '../routes/venues';

/** By the field's dotted path; empty when all is well. */
export type FieldProblems = Record<string, Problem>;

function listingProblems({ location, photos }: Pick<VenueInput, 'location' | 'photos'>): FieldProblems {
  return {
    ...(location.position === null && { 'location.position': 'pin_required' }),
    ...(photos.length === 0 && { photos: 'photo_required' }),
  };
}

export function venuePublishingProblems(
  venue: Pick<VenueInput, 'name' | 'location' | 'photos'>,
): FieldProblems {
  return { ...(venue.name === '' && { name: 'required' }), ...listingProblems(venue) };
}

type EventDates = Pick<EventInput, 'startsAt' | 'endsAt'>;

/** With the `published` dates, those that did not move may be past: a running event can still be corrected. */
export function eventPublishingProblems(
  event: EventDates & Pick<EventInput, 'title' | 'location' | 'photos'>,
  now: Date,
  published?: EventDates,
): FieldProblems {
  const found: FieldProblems = {
    ...(event.title === '' && { title: 'required' }),
    ...listingProblems(event),
  };
  for (const field of ['startsAt', 'endsAt'] as const) {
    const instant = event[field];
    const moved = Date.parse(instant ?? '') !== Date.parse(published?.[field] ?? '');
    if (instant === null) found[field] = 'required';
    else if (moved && Date.parse(instant) <= now.getTime()) found[field] = 'in_the_past';
  }
  if (endsBeforeStart(event.startsAt, event.endsAt)) found.endsAt = 'ends_before_start';
  return found;
}

export function ticketTypeProblems(type: TicketTypeInput, minimumChargeCents: number): FieldProblems {
  return {
    ...(type.priceCents > 0 &&
      type.priceCents < minimumChargeCents && { priceCents: 'below_minimum_charge' }),
    ...(endsBeforeStart(type.salesStart, type.salesEnd) && { salesEnd: 'ends_before_start' }),
  };
}

export function discountCodeProblems(code: DiscountCodeInput): FieldProblems {
  return code.kind === 'percent' && code.value > 100 ? { value: 'too_large' } : {};
}

function endsBeforeStart(start: string | null, end: string | null): boolean {
  return start !== null && end !== null && Date.parse(end) <= Date.parse(start);
}
