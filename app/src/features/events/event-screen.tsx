import { useQuery } from '@tanstack/react-query';
import type { EventDetail } from '@wine/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '@/platform/api/client';
import { failureOf } from '@/platform/api/errors';
import { formatHours, formatLongDay } from '@/platform/dates';
import { Button } from '@/ui/button';
import { PendingScreen } from '@/ui/failure';
import { Card, Column, Divider, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Badge } from '@/ui/notices';
import { LastUpdated } from '@/ui/paged-rows';
import { Heading, Text } from '@/ui/text';
import { AgendaButtons } from '../agenda/agenda-buttons';
import { DetailLayout } from '../listings/detail-layout';
import { DirectionsButton, ShareButton } from '../listings/listing-actions';
import { addressLabel, priceRangeLabel } from '../listings/words';
import { TicketTypeLine } from './ticket-type-line';

function Facts({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const address = addressLabel(event.location);
  return (
    <Column gap={12}>
      <Column gap={6}>
        <Text kind="overline" color="accent">
          {t(`events.${event.type}`)}
        </Text>
        <Heading kind="display">{event.title}</Heading>
        <Text color="muted">{t('events.by', { name: event.organizerName })}</Text>
      </Column>
      <Column>
        <ListRow
          icon="calendar"
          title={formatLongDay(event.startsAt)}
          detail={formatHours(event.startsAt, event.endsAt)}
        />
        {(event.venue || address !== '') && (
          <ListRow
            icon="map-pin"
            title={event.venue?.name ?? address}
            detail={event.venue ? address : undefined}
            onPress={event.venue ? () => router.push(`/venues/${event.venue?.id}`) : undefined}
          />
        )}
      </Column>
      {event.status === 'finished' && <Badge label={t('events.over')} />}
      <Row wrap gap={8}>
        <AgendaButtons id={event.id} />
        <DirectionsButton position={event.location.position} />
        <ShareButton title={event.title} path={`/events/${event.id}`} />
      </Row>
    </Column>
  );
}

function TicketTypes({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const types = useQuery(queries.orders.offer.queryOptions({ input: { id } })).data?.ticketTypes ?? [];
  if (types.length === 0) return null;
  return (
    <Section title={t('events.tickets')}>
      <Card>
        {types.map((type, index) => (
          <Fragment key={type.id}>
            {index > 0 && <Divider />}
            <TicketTypeLine type={type} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

export function EventScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(queries.discovery.event.queryOptions({ input: { id } }));
  const event = query.data;
  if (!event || failureOf(query.error).code === 'NOT_FOUND') {
    return <PendingScreen query={query} back="/" />;
  }

  const about = event.description !== '' && (
    <Section title={t('events.about')}>
      <Text selectable>{event.description}</Text>
    </Section>
  );
  const purchase = event.priceRange && (
    <Row>
      <Text kind="strong" style={{ flex: 1 }}>
        {priceRangeLabel(event.priceRange)}
      </Text>
      <Button label={t('events.buy')} onPress={() => router.push(`/events/${id}/tickets`)} />
    </Row>
  );
  const facts = (
    <>
      <LastUpdated query={query} />
      <Facts event={event} />
    </>
  );
  return (
    <DetailLayout
      photos={event.photos}
      facts={facts}
      about={about}
      offer={<TicketTypes id={id} />}
      action={event.status === 'published' && purchase}
    />
  );
}
