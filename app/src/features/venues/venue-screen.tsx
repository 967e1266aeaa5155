import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Shift } from '@wine/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { paged, queries } from '@/platform/api/client';
import { failureOf } from '@/platform/api/errors';
import { MONDAY_FIRST, weekdayName } from '@/platform/dates';
import { PendingScreen } from '@/ui/failure';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LastUpdated, PagedRows } from '@/ui/paged-rows';
import { Heading, Text } from '@/ui/text';
import { FavouriteButton } from '../favourites/favourite-button';
import { EventLink, OpenNow } from '../listings/cards';
import { DetailLayout } from '../listings/detail-layout';
import { DirectionsButton, ShareButton } from '../listings/listing-actions';
import { joinParts } from '../listings/words';

function Hours({ hours }: { hours: Shift[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.hours')} gap={6}>
      {MONDAY_FIRST.map((day) => {
        const shifts = hours
          .filter((shift) => shift.day === day)
          .map(({ open, close }) => `${open} – ${close}`)
          .sort();
        return (
          <Row top key={day} style={{ justifyContent: 'space-between' }}>
            <Text>{weekdayName(day)}</Text>
            <Text
              color={shifts.length > 0 ? 'ink' : 'muted'}
              style={{ textAlign: 'right', fontVariant: ['tabular-nums'] }}
            >
              {shifts.join('\n') || t('editor.closed')}
            </Text>
          </Row>
        );
      })}
    </Section>
  );
}

export function VenueScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(queries.discovery.venue.queryOptions({ input: { id } }));
  const events = useInfiniteQuery(
    queries.discovery.events.infiniteOptions({
      ...paged,
      input: (cursor: string | undefined) => ({ venueId: id, cursor, limit: 6 }),
    }),
  );
  const venue = query.data;
  if (!venue || failureOf(query.error).code === 'NOT_FOUND') return <PendingScreen query={query} back="/" />;

  const { address, zone, city, position } = venue.location;
  const facts = (
    <>
      <Column gap={8}>
        <LastUpdated query={query} />
        <Text kind="overline" color="accent">
          {t(`editor.${venue.type}`)}
        </Text>
        <Heading kind="display">{venue.name}</Heading>
        <OpenNow hours={venue.hours} />
        <ListRow icon="map-pin" title={address || city} detail={joinParts([zone, city], ', ')} />
        <FavouriteButton id={id} />
        <Row wrap gap={8}>
          <DirectionsButton position={position} />
          <ShareButton title={venue.name} path={`/venues/${id}`} />
        </Row>
      </Column>
      <Section title={t('explore.upcomingHere')}>
        <PagedRows query={events} ItemRow={EventLink} whenEmpty={t('explore.nothingHere')} />
      </Section>
    </>
  );
  return (
    <DetailLayout
      photos={venue.photos}
      facts={facts}
      about={venue.description !== '' && <Text selectable>{venue.description}</Text>}
      offer={venue.hours.length > 0 && <Hours hours={venue.hours} />}
    />
  );
}
