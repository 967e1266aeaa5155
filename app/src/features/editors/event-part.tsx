import { useQuery } from '@tanstack/react-query';
import type { OwnEvent } from '@wine/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api/client';
import { PendingScreen } from '@/ui/failure';
import { useEditedId } from './editor';

export interface EventPartProps {
  id: string;
  event: OwnEvent;
  /** The organizer's page of the event. */
  page: string;
}

/** Loads the event that a ticket type or a code belongs to. */
export function EventPart({
  param,
  Form,
}: {
  param: string;
  Form(props: EventPartProps): ReactNode;
}): ReactNode {
  const { id: eventId } = useLocalSearchParams<{ id: string }>();
  const { id } = useEditedId(param);
  const query = useQuery(queries.events.get.queryOptions({ input: { id: eventId } }));
  const page = `/organizer/events/${eventId}`;
  return query.data ? (
    <Form id={id} event={query.data} page={page} />
  ) : (
    <PendingScreen query={query} back={page} />
  );
}
