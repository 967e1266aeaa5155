import { formatShortCode } from '@wine/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { formatShort } from '@/platform/dates';
import { useScreenAwake } from '@/platform/keep-awake';
import { IconButton } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Statement } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { GUTTER } from '@/ui/theme';
import { addressLabel, joinParts } from '../listings/words';
import { QrCode } from './qr-code';
import { StatusBadge, TearLine } from './ticket-parts';
import { useTickets } from './ticket-store';

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column grow gap={2}>
      <Text kind="overline" color="muted">
        {label}
      </Text>
      <Text kind="strong">{value}</Text>
    </Column>
  );
}

export function TicketScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { width, height } = useWindowDimensions();
  useScreenAwake();
  const all = useTickets() ?? [];
  const ticket = all.find((candidate) => candidate.id === id);
  if (!ticket) {
    return (
      <Screen back="/tickets">
        <Statement icon="ticket" title={t('tickets.missing')} />
      </Screen>
    );
  }

  const { event } = ticket;
  const party = all.filter((other) => other.event.id === event.id).reverse();
  const place = party.indexOf(ticket);
  const show = (offset: number): void => router.setParams({ id: party[place + offset]?.id });
  const stepper = party.length > 1 && (
    <Row gap={0}>
      <IconButton
        icon="chevron-left"
        label={t('tickets.previous')}
        disabled={place === 0}
        onPress={() => show(-1)}
      />
      <Text kind="label">{t('tickets.position', { number: place + 1, total: party.length })}</Text>
      <IconButton
        icon="chevron-right"
        label={t('tickets.next')}
        disabled={place === party.length - 1}
        onPress={() => show(1)}
      />
    </Row>
  );
  return (
    <Screen back="/tickets" actions={stepper}>
      <Card>
        <QrCode
          payload={ticket.qrPayload}
          label={t('tickets.qr')}
          size={Math.min(width - 2 * GUTTER - 18, height * 0.55, 380)}
        />
        <Text kind="strong" centered selectable style={{ fontSize: 22, lineHeight: 28, letterSpacing: 3 }}>
          {formatShortCode(ticket.shortCode)}
        </Text>
        <Row style={{ justifyContent: 'center' }}>
          <StatusBadge ticket={ticket} />
        </Row>
        <TearLine />
        <Row top>
          <Fact label={t('tickets.holder')} value={ticket.holderName} />
          <Fact label={t('tickets.type')} value={ticket.ticketTypeName} />
        </Row>
        <Column gap={3} style={{ marginTop: 4 }}>
          <Text kind="overline" color="accent">
            {formatShort(event.startsAt)}
          </Text>
          <Heading>{event.title}</Heading>
          <Text kind="small" color="muted">
            {joinParts([event.venueName, addressLabel(event.location)])}
          </Text>
        </Column>
      </Card>
    </Screen>
  );
}
