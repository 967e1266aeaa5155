import { valibotResolver } from '@hookform/resolvers/valibot';
import { useQuery } from '@tanstack/react-query';
import { type Venue, VenueInput, venueTypes } from '@wine/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, queries } from '@/platform/api/client';
import { PendingScreen } from '@/ui/failure';
import { ChoiceField, TextField } from '@/ui/form';
import { Section } from '@/ui/layout';
import { goBack } from '@/ui/screen';
import { Editor, useEditedId, useEditing } from './editor';
import { HoursField } from './hours-field';
import { blankLocation, LocationFields } from './location-fields';
import { PhotosField } from './photos-field';
import { refreshListings, rememberVenue } from './remember';
import { Removal } from './removal';

const toHub = (): void => goBack('/organizer');

function VenueForm({ id, venue }: { id: string; venue?: Venue }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: valibotResolver(VenueInput),
    defaultValues: venue ?? {
      name: '',
      type: 'wine_bar',
      description: '',
      location: blankLocation(),
      hours: [],
      photos: [],
    },
  });
  const editing = useEditing(form, async (input, intent) => {
    rememberVenue(await api.venues.save({ id, ...input }));
    if (intent === 'publish') rememberVenue(await api.venues.publish({ id }));
    return toHub;
  });
  const remove = async (): Promise<void> => {
    await api.venues.remove({ id });
    refreshListings();
    editing.finish(toHub);
  };
  const isPublished = venue?.status === 'published';
  return (
    <Editor
      form={form}
      editing={editing}
      title={t(venue ? 'editor.venue' : 'organizer.newVenue')}
      back="/organizer"
      isDraft={!isPublished}
    >
      <TextField name="name" label={t('editor.name')} autoCapitalize="words" />
      <ChoiceField
        name="type"
        label={t('editor.type')}
        options={venueTypes.map((value) => ({ value, label: t(`editor.${value}`) }))}
      />
      <TextField name="description" label={t('editor.description')} multiline />
      <PhotosField />
      <Section title={t('editor.where')}>
        <LocationFields />
      </Section>
      <HoursField />
      {venue && (
        <Removal
          name={venue.name}
          onDelete={remove}
          onUnpublish={isPublished && (() => api.venues.unpublish({ id }).then(rememberVenue))}
        />
      )}
    </Editor>
  );
}

export function VenueEditor(): ReactNode {
  const { id, isNew } = useEditedId('id');
  const query = useQuery(queries.venues.get.queryOptions({ input: { id }, enabled: !isNew, gcTime: 0 }));
  if (isNew) return <VenueForm id={id} />;
  return query.data ? (
    <VenueForm id={id} venue={query.data} />
  ) : (
    <PendingScreen query={query} back="/organizer" />
  );
}
