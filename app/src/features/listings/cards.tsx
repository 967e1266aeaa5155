import { distanceKm, type EventCard, isOpenAt, type Location, type VenueCard } from '@wine/contract';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceConfig } from '@/platform/api/service-config';
import { formatShort } from '@/platform/dates';
import { Touchable } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Badge } from '@/ui/notices';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { hereAtom } from './here';
import { fromPriceLabel, joinParts } from './words';

function useWhereabouts({ zone, city, position }: Location): string {
  const here = useAtomValue(hereAtom);
  if (!here || !position) return zone || city;
  const km = distanceKm(here, position);
  const distance =
    km < 0.95
      ? `${Math.max(50, Math.round(km * 20) * 50)} m`
      : `${km.toLocaleString('es-AR', { maximumFractionDigits: km < 10 ? 1 : 0 })} km`;
  return joinParts([zone || city, distance]);
}

interface CardProps {
  href: string;
  photo: string;
  overline: string;
  title: string;
  detail: string;
  isLarge?: boolean;
  children: ReactNode;
}

function ListingCard({ href, photo, overline, title, detail, isLarge, children }: CardProps): ReactNode {
  return (
    <Touchable
      role="link"
      onPress={() => router.push(href)}
      style={[
        { flexGrow: 1, flexShrink: 1, gap: 14, paddingVertical: 10 },
        !isLarge && { flexDirection: 'row', alignItems: 'center' },
      ]}
    >
      <Photo
        id={photo}
        size={isLarge ? 'medium' : 'small'}
        style={isLarge ? { aspectRatio: 16 / 10 } : { width: 88, height: 88, borderRadius: 12 }}
      />
      <Column grow={!isLarge} gap={2}>
        <Text kind="overline" color="accent">
          {overline}
        </Text>
        <Text kind="heading" style={!isLarge && { fontSize: 18, lineHeight: 23 }}>
          {title}
        </Text>
        <Text kind="small" color="muted">
          {detail}
        </Text>
        {children}
      </Column>
    </Touchable>
  );
}

export function EventLink({
  item: event,
  isLarge,
  note,
}: {
  item: EventCard;
  isLarge?: boolean;
  note?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const detail = joinParts([t(`events.${event.type}`), event.venue?.name, useWhereabouts(event.location)]);
  return (
    <ListingCard
      href={`/events/${event.id}`}
      photo={event.coverPhoto}
      overline={formatShort(event.startsAt)}
      title={event.title}
      detail={detail}
      isLarge={isLarge}
    >
      {note || (event.priceRange && <Text kind="label">{fromPriceLabel(event.priceRange)}</Text>)}
    </ListingCard>
  );
}

export function OpenNow({ hours }: Pick<VenueCard, 'hours'>): ReactNode {
  const { t } = useTranslation();
  const isOpen = isOpenAt(hours, new Date(), useServiceConfig().utcOffset);
  return (
    hours.length > 0 && (
      <Badge
        tone={isOpen ? 'success' : undefined}
        label={t(isOpen ? 'explore.openNow' : 'explore.closedNow')}
      />
    )
  );
}

export function VenueLink({ item: venue, isLarge }: { item: VenueCard; isLarge?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListingCard
      href={`/venues/${venue.id}`}
      photo={venue.coverPhoto}
      overline={t(`editor.${venue.type}`)}
      title={venue.name}
      detail={useWhereabouts(venue.location)}
      isLarge={isLarge}
    >
      <OpenNow hours={venue.hours} />
    </ListingCard>
  );
}
