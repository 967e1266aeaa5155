import { valibotResolver } from '@hookform/resolvers/valibot';
import { useQuery } from '@tanstack/react-query';
import {
  DEFAULT_BUYER_LIMIT,
  EventInput,
  eventTypes,
  limits,
  type OwnEvent,
  type Venue,
} from '@wine/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { api, queries } from '@/platform/api/client';
import { useServiceConfig } from '@/platform/api/service-config';
import { PendingScreen } from '@/ui/failure';
import { ChoiceField, TextField } from '@/ui/form';
import { Section } from '@/ui/layout';
import { goBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { addressLabel } from '../listings/words';
import { Editor, useEditedId, useEditing } from './editor';
import { blankLocation, LocationFields } from './location-fields';
import { MomentField } from './moment-field';
import { PhotosField } from './photos-field';
import { rememberEvent } from './remember';
import { TypedCount, toMoment, typedMoment } from './typed-values';

function EventForm({ id, event, venues }: { id: string; event?: OwnEvent; venues: Venue[] }): ReactNode {
  const { t } = useTranslation();
  const { utcOffset } = useServiceConfig();
  const schema = v.object({
    ...EventInput.entries,
    startsAt: typedMoment(utcOffset),
    endsAt: typedMoment(utcOffset),
    capacity: v.pipe(TypedCount, EventInput.entries.capacity),
    buyerLimit: v.pipe(TypedCount, v.number('required'), EventInput.entries.buyerLimit.wrapped),
  });
  const venueId = venues.find(({ status }) => status === 'published')?.id ?? null;
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: {
      ...(event ?? {
        title: '',
        type: 'tasting',
        description: '',
        venueId,
        location: blankLocation(),
        photos: [],
      }),
      startsAt: toMoment(event?.startsAt ?? null),
      endsAt: toMoment(event?.endsAt ?? null),
      capacity: String(event?.capacity ?? ''),
      buyerLimit: String(event?.buyerLimit ?? DEFAULT_BUYER_LIMIT),
    },
  });
  const page = `/organizer/events/${id}`;
  const editing = useEditing(form, async (input, intent) => {
    rememberEvent(await api.events.save({ id, ...input }));
    if (intent === 'publish') rememberEvent(await api.events.publish({ id }));
    return () => (event ? goBack(page) : router.replace(page));
  });

  const [chosenVenueId, startsAt] = useWatch({ control: form.control, name: ['venueId', 'startsAt'] });
  const venue = venues.find((candidate) => candidate.id === chosenVenueId);
  const places = [
    ...venues.map(({ id: value, name }) => ({ value, label: name || t('organizer.untitled') })),
    { value: null, label: t('editor.ownAddress') },
  ];
  return (
    <Editor
      form={form}
      editing={editing}
      title={t(event ? 'editor.event' : 'organizer.newEvent')}
      back={event ? page : '/organizer'}
      isDraft={event?.status !== 'published'}
    >
      <TextField name="title" label={t('editor.title')} />
      <ChoiceField
        name="type"
        label={t('editor.type')}
        options={eventTypes.map((value) => ({ value, label: t(`events.${value}`) }))}
      />
      <TextField name="description" label={t('editor.description')} multiline />
      <PhotosField />
      <Section title={t('editor.when')} hint={t('editor.whenHint', { offset: utcOffset })}>
        <MomentField name="startsAt" label={t('editor.startsAt')} />
        <MomentField name="endsAt" label={t('editor.endsAt')} suggestedDay={startsAt.day} />
      </Section>
      <Section title={t('editor.where')}>
        {venues.length > 0 && <ChoiceField name="venueId" label={t('editor.heldAt')} options={places} />}
        {venue ? <Text color="muted">{addressLabel(venue.location)}</Text> : <LocationFields />}
      </Section>
      <Section title={t('editor.limits')} hint={event ? undefined : t('editor.ticketsNext')}>
        <TextField
          name="capacity"
          label={t('editor.totalCapacity')}
          hint={t('editor.totalCapacityHint')}
          inputMode="numeric"
        />
        <TextField name="buyerLimit" label={t('editor.buyerLimit')} inputMode="numeric" />
      </Section>
    </Editor>
  );
}

export function EventEditor(): ReactNode {
  const { id, isNew } = useEditedId('id');
  const event = useQuery(queries.events.get.queryOptions({ input: { id }, enabled: !isNew }));
  const venues = useQuery(queries.venues.mine.queryOptions({ input: { limit: limits.pageSize }, gcTime: 0 }));
  if (!venues.data) return <PendingScreen query={venues} back="/organizer" />;
  if (!isNew && !event.data) return <PendingScreen query={event} back="/organizer" />;
  return <EventForm id={id} event={isNew ? undefined : event.data} venues={venues.data.items} />;
}
