import { type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { formatPesos, type Order } from '@wine/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queries } from '@/platform/api/client';
import { formatShort } from '@/platform/dates';
import { useOnline } from '@/platform/network';
import { providerPage } from '@/platform/provider-page';
import { Button } from '@/ui/button';
import { ErrorBanner, PendingScreen } from '@/ui/failure';
import { Icon } from '@/ui/icon';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Banner, Legends, Statement } from '@/ui/notices';
import { Photo } from '@/ui/photo';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useCountdown } from '@/ui/use-countdown';
import { AmountLines, Total } from './amounts';
import { stageOf, useOrder } from './use-order';

const outcomes = {
  paid: { icon: 'circle-check', tone: 'success' },
  pending: { icon: 'hourglass', tone: 'warning' },
  failed: { icon: 'circle-alert', tone: 'danger' },
  expired: { icon: 'clock', tone: 'accent' },
  refunded: { icon: 'wallet', tone: 'accent' },
} as const;

function Countdown({ seconds }: { seconds: number }): ReactNode {
  const { t } = useTranslation();
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  const color = seconds < 120 ? 'danger' : 'muted';
  return (
    <Row gap={6} role="timer" style={{ justifyContent: 'center' }}>
      <Icon name="clock" color={color} size={18} />
      <Text kind="label" color={color} style={{ fontVariant: ['tabular-nums'] }}>
        {t('buying.held', { time })}
      </Text>
    </Row>
  );
}

function EventHeader({ order }: { order: Order }): ReactNode {
  const event = useQuery(queries.discovery.event.queryOptions({ input: { id: order.eventId } })).data;
  return (
    <Row gap={14}>
      <Photo id={event?.coverPhoto} size="small" style={{ width: 64, height: 64, borderRadius: 12 }} />
      <Column grow gap={2}>
        {event && (
          <Text kind="overline" color="accent">
            {formatShort(event.startsAt)}
          </Text>
        )}
        <Text kind="heading">{order.eventTitle}</Text>
      </Column>
    </Row>
  );
}

function Checkout({
  order,
  query,
  hasTried,
}: {
  order: Order;
  query: UseQueryResult<Order>;
  hasTried: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const secondsLeft = useCountdown(query.dataUpdatedAt + order.holdSecondsLeft * 1000);
  const pay = useMutation({
    async mutationFn() {
      const { url } = await api.payments.checkout({ id: order.id, returnTo: providerPage.returnTo });
      const answer = await providerPage.open(url);
      router.setParams({ payment_id: answer?.payment_id });
    },
    onSettled: () => query.refetch(),
  });
  const stage = stageOf(order, secondsLeft, hasTried);
  const selection = `/events/${order.eventId}/tickets`;
  const canPay = secondsLeft > 0 && !order.paymentInProcess;
  const payLabel =
    { failed: t('common.retry'), pending: t('buying.reopen') }[stage as string] ?? t('buying.pay');

  const footer = (stage === 'paid' || stage === 'expired' || canPay) && (
    <>
      {stage !== 'paid' &&
        (isOnline ? (
          <ErrorBanner error={pay.error} />
        ) : (
          <Banner icon="wifi-off" title={t('common.connectionNeeded')} />
        ))}
      {canPay && <Countdown seconds={secondsLeft} />}
      {canPay && (
        <Button
          look={stage === 'pending' ? 'plain' : 'primary'}
          label={payLabel}
          busy={pay.isPending}
          disabled={!isOnline}
          onPress={pay.mutate}
        />
      )}
      {stage === 'paid' && (
        <Button icon="ticket" label={t('buying.seeTickets')} onPress={() => router.dismissTo('/tickets')} />
      )}
      {stage === 'expired' && (
        <Button label={t('buying.chooseAgain')} onPress={() => router.dismissTo(selection)} />
      )}
    </>
  );
  return (
    <Screen
      title={stage === 'open' ? t('buying.checkout') : undefined}
      back={stage === 'paid' ? undefined : selection}
      footer={footer}
    >
      {stage !== 'open' && (
        <Statement {...outcomes[stage]} title={t(`buying.${stage}`)} text={t(`buying.${stage}Help`)} />
      )}
      {order.refundOwedCents > 0 && (
        <Banner
          icon="wallet"
          title={t('buying.owed', { amount: formatPesos(order.refundOwedCents) })}
          text={t('buying.owedHelp')}
        />
      )}
      <Card>
        <EventHeader order={order} />
        <AmountLines items={order.items} price={order} />
        <Divider />
        <Total cents={order.totalCents} />
      </Card>
      <Legends />
    </Screen>
  );
}

/** Also the web's return page: all that it needs is the order's id. */
export function OrderScreen(): ReactNode {
  const { id, payment_id } = useLocalSearchParams<{ id: string; payment_id?: string }>();
  // Mercado Pago writes the word "null" when the buyer left without paying.
  const paymentId = /^\d{1,19}$/.test(payment_id ?? '') ? payment_id : undefined;
  const query = useOrder(id, paymentId);
  if (query.data) return <Checkout order={query.data} query={query} hasTried={paymentId !== undefined} />;
  return <PendingScreen query={query} back="/" />;
}
