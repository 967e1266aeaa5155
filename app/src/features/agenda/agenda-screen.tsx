import { useInfiniteQuery } from '@tanstack/react-query';
import type { AgendaItem } from '@wine/contract';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '@/platform/account';
import { paged, queries } from '@/platform/api/client';
import { Button, IconButton } from '@/ui/button';
import { type When, WhenChips } from '@/ui/chips';
import { ErrorBanner } from '@/ui/failure';
import { Row } from '@/ui/layout';
import { Badge, Statement } from '@/ui/notices';
import { PagedRows } from '@/ui/paged-rows';
import { Screen } from '@/ui/screen';
import { SignInInvitation } from '../accounts/sign-in-prompts';
import { EventLink } from '../listings/cards';
import { useAgendaToggle } from './agenda-buttons';

function AgendaRow({ item }: { item: AgendaItem }): ReactNode {
  const { t } = useTranslation();
  const remove = useAgendaToggle(item.id, { isInAgenda: true, hasTickets: item.hasTickets });
  return (
    <>
      <Row gap={0}>
        <EventLink
          item={item}
          note={item.hasTickets && <Badge tone="success" label={t('following.hasTickets')} />}
        />
        <IconButton
          icon="x"
          label={t('following.remove', { title: item.title })}
          disabled={remove.isPending}
          onPress={remove.mutate}
        />
      </Row>
      <ErrorBanner error={remove.error} />
    </>
  );
}

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const enabled = useIsSignedIn();
  const [when, setWhen] = useState<When>('upcoming');
  const query = useInfiniteQuery(
    queries.agenda.list.infiniteOptions({
      ...paged,
      enabled,
      subscribed: useIsFocused(),
      input: (cursor: string | undefined) => ({ cursor, when }),
    }),
  );
  const whenEmpty = (
    <Statement icon="calendar" title={t('following.noAgenda')} text={t('following.noAgendaHelp')}>
      <Button label={t('common.goExplore')} onPress={() => router.navigate('/')} />
    </Statement>
  );
  return (
    <Screen title={t('following.agenda')}>
      {enabled && <WhenChips value={when} onChange={setWhen} />}
      {enabled ? <PagedRows query={query} ItemRow={AgendaRow} whenEmpty={whenEmpty} /> : <SignInInvitation />}
    </Screen>
  );
}
