import type { EventDetail } from '@wine/contract';
import calendar from 'ical-generator';
import type { Context } from '../../platform/context';

/** In UTC, so that every calendar shows it at the right moment. */
export function toCalendarFile({ config, clock }: Context, event: EventDetail): string {
  const { address, zone, city, position } = event.location;
  const url = `${config.publicUrl}/events/${event.id}`;
  const entry = {
    id: `${event.id}@${new URL(url).hostname}`,
    stamp: clock.now(),
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    description: `${event.description}\n\n${url}`.trim(),
    location: {
      title: [event.venue?.name, address, zone, city].filter(Boolean).join(', '),
      geo: position ? { lat: position.lat, lon: position.lng } : undefined,
    },
    url,
  };
  return calendar({ prodId: '//Wine Events//App//ES', events: [entry] }).toString();
}
