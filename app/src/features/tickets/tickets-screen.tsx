import { formatShortCode } from '@wine/contract';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/platform/account';
import { formatShort } from '@/platform/dates';
import { Button } from '@/ui/button';
import { Pending } from '@/ui/failure';
import { Card, Column, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Statement } from '@/ui/notices';
import { Photo } from '@/ui/photo';
import { Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { ExpiredNotice, SignInInvitation } from '../accounts/sign-in-prompts';
import { StatusBadge, TearLine } from './ticket-parts';
import { type EventTickets, groupByEvent, useTicketSync, useTickets } from './ticket-store';

function Stub({ event, tickets }: EventTickets): ReactNode {
  return (
    <Card gap={6} style={{ paddingBottom: 8 }}>
      <Row gap={14}>
        <Photo id={event.coverPhoto} size="small" style={{ width: 84, height: 84, borderRadius: 12 }} />
        <Column grow gap={3}>
          <Text kind="overline" color="accent">
            {formatShort(event.startsAt)}
          </Text>
          <Heading>{event.title}</Heading>
          <Text kind="small" color="muted">
            {event.venueName ?? event.location.address}
          </Text>
        </Column>
      </Row>
      <TearLine />
      <Column>
        {tickets.map((ticket) => (
          <ListRow
            key={ticket.id}
            title={ticket.ticketTypeName}
            detail={formatShortCode(ticket.shortCode)}
            trailing={
              <Column>
                <StatusBadge ticket={ticket} />
              </Column>
            }
            onPress={() => router.push(`/tickets/${ticket.id}`)}
          />
        ))}
      </Column>
    </Card>
  );
}

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const sync = useTicketSync(useIsFocused());
  const tickets = useTickets();
  const { upcoming, past } = groupByEvent(tickets ?? [], Date.now());
  const stubs = (groups: EventTickets[]): ReactNode =>
    groups.map((group) => <Stub key={group.event.id} {...group} />);
  return (
    <Screen title={t('common.myTickets')}>
      <ExpiredNotice />
      {!account && <SignInInvitation />}
      {account?.expired === false && !tickets && <Pending query={sync} heights={[180]} />}
      {tickets?.length === 0 && (
        <Statement icon="ticket" title={t('tickets.none')} text={t('tickets.noneHelp')}>
          <Button label={t('common.goExplore')} onPress={() => router.navigate('/')} />
        </Statement>
      )}
      {stubs(upcoming)}
      {past.length > 0 && <Section title={t('common.past')}>{stubs(past)}</Section>}
    </Screen>
  );
}
