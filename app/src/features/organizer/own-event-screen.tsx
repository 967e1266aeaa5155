import { useMutation, useQuery } from '@tanstack/react-query';
import { eventPublishingProblems, type FieldProblems, formatPesos, type OwnEvent } from '@wine/contract';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queries } from '@/platform/api/client';
import { failureOf } from '@/platform/api/errors';
import { formatShort } from '@/platform/dates';
import { Button } from '@/ui/button';
import { ErrorBanner, PendingScreen } from '@/ui/failure';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { Photo } from '@/ui/photo';
import { goBack, Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { refreshListings, rememberEvent } from '../editors/remember';
import { Removal } from '../editors/removal';
import { joinParts } from '../listings/words';
import { EventOffer } from './event-offer';
import { PaymentAccountCard } from './payment-account';
import { StatusBadge } from './status-badge';

const fieldLabels = {
  title: 'editor.title',
  photos: 'editor.photos',
  startsAt: 'editor.startsAt',
  endsAt: 'editor.endsAt',
  venueId: 'editor.heldAt',
  'location.position': 'editor.map',
} as const;

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column gap={2} accessible role="group" aria-label={`${label} ${value}`} style={{ flexGrow: 1 }}>
      <Text kind="overline" color="muted">
        {label}
      </Text>
      <Text kind="title">{value}</Text>
    </Column>
  );
}

function Sales({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const sales = useQuery(
    queries.sales.event.queryOptions({ input: { id }, refetchInterval: 20_000, subscribed: useIsFocused() }),
  ).data;
  return (
    <Card>
      <Figure label={t('organizer.gross')} value={sales ? formatPesos(sales.grossCents) : '–'} />
      <Divider />
      <Row>
        <Figure label={t('organizer.sold')} value={sales ? `${sales.sold} / ${sales.capacity}` : '–'} />
        <Figure label={t('organizer.held')} value={String(sales?.held ?? '–')} />
      </Row>
    </Card>
  );
}

function EventPage({ event }: { event: OwnEvent }): ReactNode {
  const { t } = useTranslation();
  const { id, title, startsAt } = event;
  const isEditable = event.status === 'draft' || event.status === 'published';
  const isDraft = event.status === 'draft';
  const publish = useMutation({ mutationFn: () => api.events.publish({ id }), onSuccess: rememberEvent });
  const remove = async (): Promise<void> => {
    await api.events.remove({ id });
    refreshListings();
    goBack('/organizer');
  };

  const problems = {
    ...eventPublishingProblems(event, new Date()),
    venueId: failureOf(publish.error).fields?.venueId,
  } as Partial<FieldProblems>;
  const missing = Object.entries(fieldLabels).flatMap(([field, label]) => {
    const problem = problems[field];
    return problem ? `${t(label)}: ${t(`problems.${problem}`)}` : [];
  });
  const footer = isDraft ? (
    <>
      <ErrorBanner error={publish.error} />
      <Button label={t('organizer.publish')} busy={publish.isPending} onPress={publish.mutate} />
    </>
  ) : (
    <Button icon="scan-line" label={t('organizer.scan')} onPress={() => router.push(`/door/${id}`)} />
  );
  const edit = (
    <Button
      small
      look="plain"
      icon="pencil"
      label={t('organizer.edit')}
      onPress={() => router.push(`/organizer/events/${id}/edit`)}
    />
  );
  return (
    <Screen back="/organizer" actions={isEditable && edit} footer={footer}>
      <Photo id={event.photos[0]} size="medium" style={{ aspectRatio: 2.2 }} />
      <Column gap={6}>
        <Text kind="overline" color="accent">
          {joinParts([startsAt ? formatShort(startsAt) : t('organizer.undated'), event.venueName])}
        </Text>
        <Heading kind="title">{title || t('organizer.untitled')}</Heading>
        <Row style={{ justifyContent: 'space-between' }}>
          <Column>
            <StatusBadge status={event.status} />
          </Column>
          {!isDraft && (
            <Button
              small
              look="plain"
              icon="eye"
              label={t('organizer.view')}
              onPress={() => router.push(`/events/${id}`)}
            />
          )}
        </Row>
      </Column>
      {isDraft && missing.length > 0 && (
        <Banner icon="triangle-alert" title={t('organizer.missing')} text={missing.join('\n')} />
      )}
      {!isDraft && <Sales id={id} />}
      <PaymentAccountCard onlyIfMissing />
      <EventOffer event={event} />
      {isEditable && !event.hasOrders && (
        <Removal
          name={title}
          onDelete={remove}
          onUnpublish={!isDraft && (() => api.events.unpublish({ id }).then(rememberEvent))}
        />
      )}
    </Screen>
  );
}

export function OwnEventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    queries.events.get.queryOptions({ input: { id }, refetchInterval: 20_000, subscribed: useIsFocused() }),
  );
  return query.data ? <EventPage event={query.data} /> : <PendingScreen query={query} back="/organizer" />;
}
