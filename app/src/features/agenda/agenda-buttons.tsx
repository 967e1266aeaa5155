import { type UseMutationResult, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { calendarPath } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useIsSignedIn } from '@/platform/account';
import { api, queries } from '@/platform/api/client';
import { host } from '@/platform/host';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/failure';
import { askToSignIn } from '../accounts/entry-state';

/** Adds the event or takes it off. A holder is first told that the ticket is not affected. */
export function useAgendaToggle(
  id: string,
  state?: { isInAgenda: boolean; hasTickets: boolean },
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const question = {
        title: t('following.removeAsk'),
        text: t('following.ticketStays'),
        action: t('following.removeAction'),
      };
      if (state?.isInAgenda && state.hasTickets && !(await confirm(question))) return;
      await (state?.isInAgenda ? api.agenda.remove({ id }) : api.agenda.add({ id }));
      await queryClient.invalidateQueries({ queryKey: queries.agenda.key() });
    },
  });
}

export function AgendaButtons({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const state = useQuery(queries.agenda.get.queryOptions({ input: { id }, enabled: isSignedIn })).data;
  const toggle = useAgendaToggle(id, state);
  return (
    <>
      <Button
        small
        look="secondary"
        icon={state?.isInAgenda ? 'check' : 'plus'}
        label={t(state?.isInAgenda ? 'following.inAgenda' : 'following.add')}
        busy={toggle.isPending}
        onPress={() => (isSignedIn ? toggle.mutate() : askToSignIn(`/events/${id}`))}
      />
      <Button
        small
        look="secondary"
        icon="calendar"
        label={t('following.calendar')}
        onPress={() => Linking.openURL(host.serverUrl + calendarPath(id))}
      />
      <ErrorBanner error={toggle.error} />
    </>
  );
}
