import { useInfiniteQuery } from '@tanstack/react-query';
import { type EventSales, formatPesos, type Venue } from '@wine/contract';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { paged, queries } from '@/platform/api/client';
import { formatShort } from '@/platform/dates';
import { Button } from '@/ui/button';
import { type When, WhenChips } from '@/ui/chips';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedRows } from '@/ui/paged-rows';
import { Photo } from '@/ui/photo';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { joinParts } from '../listings/words';
import { PaymentAccountCard } from './payment-account';
import { StatusBadge } from './status-badge';

function Cover({ id }: { id: string | null | undefined }): ReactNode {
  return <Photo id={id} size="small" style={{ width: 72, height: 72, borderRadius: 12 }} />;
}

function EventRow({ item: event }: { item: EventSales }): ReactNode {
  const { t } = useTranslation();
  const { id, title, startsAt, status, sold, capacity, grossCents } = event;
  return (
    <ListRow
      leading={<Cover id={event.coverPhoto} />}
      title={title || t('organizer.untitled')}
      detail={startsAt ? formatShort(startsAt) : t('organizer.undated')}
      onPress={() => router.push(`/organizer/events/${id}`)}
    >
      {status !== 'draft' ? (
        <Row wrap gap={8} style={{ rowGap: 0 }}>
          <Text kind="label" color="accent">
            {formatPesos(grossCents)}
          </Text>
          <Text kind="small" color="muted">
            {t('organizer.soldOf', { sold, capacity })}
          </Text>
        </Row>
      ) : (
        <StatusBadge status={status} />
      )}
    </ListRow>
  );
}

function VenueRow({ item: venue }: { item: Venue }): ReactNode {
  const { t } = useTranslation();
  const detail = joinParts([t(`editor.${venue.type}`), venue.location.zone || venue.location.city]);
  return (
    <ListRow
      leading={<Cover id={venue.photos[0]} />}
      title={venue.name || t('organizer.untitled')}
      detail={detail}
      onPress={() => router.push(`/organizer/venues/${venue.id}`)}
    >
      <StatusBadge status={venue.status} />
    </ListRow>
  );
}

export function HubScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useWide();
  const subscribed = useIsFocused();
  const [when, setWhen] = useState<When>('upcoming');
  const events = useInfiniteQuery(
    queries.sales.events.infiniteOptions({
      ...paged,
      subscribed,
      input: (cursor: string | undefined) => ({ cursor, when, limit: 8 }),
    }),
  );
  const venues = useInfiniteQuery(
    queries.venues.mine.infiniteOptions({
      ...paged,
      subscribed,
      input: (cursor: string | undefined) => ({ cursor, limit: 8 }),
    }),
  );

  const eventsSection = (
    <Section
      title={t('organizer.events')}
      action={
        <Button
          small
          icon="plus"
          label={t('organizer.newEvent')}
          onPress={() => router.push('/organizer/events/new')}
        />
      }
    >
      <WhenChips value={when} onChange={setWhen} />
      <PagedRows query={events} ItemRow={EventRow} whenEmpty={t('organizer.noEvents')} />
    </Section>
  );
  const venuesSection = (
    <Section
      title={t('organizer.venues')}
      action={
        <Button
          small
          look="secondary"
          icon="plus"
          label={t('organizer.newVenue')}
          onPress={() => router.push('/organizer/venues/new')}
        />
      }
    >
      <PagedRows query={venues} ItemRow={VenueRow} whenEmpty={t('organizer.noVenues')} />
    </Section>
  );
  return (
    <Screen title={t('organizer.hub')} back="/profile" width={isWide ? 'page' : 'form'}>
      {isWide ? (
        <Row top gap={56}>
          <Column style={{ flex: 4 }}>{eventsSection}</Column>
          <Column gap={20} style={{ flex: 3 }}>
            <PaymentAccountCard />
            {venuesSection}
          </Column>
        </Row>
      ) : (
        <>
          <PaymentAccountCard />
          {eventsSection}
          {venuesSection}
        </>
      )}
    </Screen>
  );
}
