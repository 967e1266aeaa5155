import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type HoldInput, type Offer, type OfferedTicketType, priceOrder } from '@wine/contract';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '@/platform/account';
import { api, queries } from '@/platform/api/client';
import { failureOf } from '@/platform/api/errors';
import { useServiceConfig } from '@/platform/api/service-config';
import { formatShort } from '@/platform/dates';
import { newId } from '@/platform/ids';
import { useOnline } from '@/platform/network';
import { Button, IconButton } from '@/ui/button';
import { ErrorBanner, Pending } from '@/ui/failure';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Banner, Legends } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { askToSignIn } from '../accounts/entry-state';
import { TicketTypeLine } from '../events/ticket-type-line';
import { AmountLines, Total } from './amounts';
import { changeCart, itemsOnOffer, useCart } from './cart';
import { DiscountField, useCodeCheck } from './discount-field';

interface StepperProps {
  type: OfferedTicketType;
  value: number;
  hasRoom: boolean;
  onChange(value: number): void;
}

function Stepper({ type: { name, maxQuantity }, value, hasRoom, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <IconButton
        icon="minus"
        ground="sunken"
        label={t('buying.remove', { name })}
        disabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <Text kind="strong" centered aria-live="polite" style={{ minWidth: 28 }}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        ground="sunken"
        label={t('buying.add', { name })}
        disabled={!hasRoom || value >= maxQuantity}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

function Selection({
  eventId,
  offer,
  subtitle,
}: {
  eventId: string;
  offer: Offer;
  subtitle?: string;
}): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const isSignedIn = useIsSignedIn();
  const { quantities, discount } = useCart(eventId);
  const codeCheck = useCodeCheck(eventId);
  const items = itemsOnOffer(offer, quantities);
  const chosen = Object.fromEntries(items.map(({ ticketTypeId, qty }) => [ticketTypeId, qty]));
  const count = items.reduce((sum, { qty }) => sum + qty, 0);
  const price = priceOrder(items, discount, useServiceConfig().minimumChargeCents);

  /** The same selection keeps its key until it is answered, so a lost reply never makes a second order. */
  const unanswered = useRef<{ request: string; key: string } | null>(null);
  const hold = useMutation({
    mutationFn(input: Omit<HoldInput, 'idempotencyKey'>) {
      const request = JSON.stringify(input);
      if (unanswered.current?.request !== request) unanswered.current = { request, key: newId() };
      return api.orders.hold({ ...input, idempotencyKey: unanswered.current.key });
    },
    onSuccess(order) {
      unanswered.current = null;
      queryClient.setQueryData(queries.orders.get.queryKey({ input: { id: order.id } }), order);
      router.push(`/orders/${order.id}`);
    },
    onError(error) {
      void queryClient.invalidateQueries({ queryKey: queries.orders.offer.key() });
      if (/^(DISCOUNT_|TOTAL_CHANGED)/.test(failureOf(error).code)) codeCheck.apply();
    },
  });
  const proceed = (): void => {
    if (!isSignedIn) askToSignIn(`/events/${eventId}/tickets`);
    // The buyer means the typed code to count, and must see the total with it first.
    else if (codeCheck.isWaiting) codeCheck.apply();
    else hold.mutate({ eventId, items, code: discount?.code, totalCents: price.totalCents });
  };

  const footer = (
    <>
      {isOnline ? (
        <ErrorBanner error={hold.error} />
      ) : (
        <Banner icon="wifi-off" title={t('common.connectionNeeded')} />
      )}
      <Total cents={price.totalCents} />
      <Button
        label={t(count > 0 && price.totalCents === 0 ? 'buying.getFree' : 'buying.toCheckout')}
        disabled={count === 0 || !isOnline || codeCheck.isBusy}
        busy={hold.isPending}
        onPress={proceed}
      />
    </>
  );
  const { buyerLimit: limit, allowance: left, openOrderId } = offer;
  return (
    <Screen title={t('buying.choose')} subtitle={subtitle} back={`/events/${eventId}`} footer={footer}>
      {openOrderId && (
        <Banner tone="accent" icon="clock" title={t('buying.openOrder')} text={t('buying.openOrderHelp')}>
          <Button
            look="plain"
            small
            label={t('buying.resume')}
            onPress={() => router.push(`/orders/${openOrderId}`)}
          />
        </Banner>
      )}
      <Column gap={8}>
        <Card gap={16}>
          {offer.ticketTypes.map((type, index) => (
            <Fragment key={type.id}>
              {index > 0 && <Divider />}
              <TicketTypeLine type={type}>
                <Stepper
                  type={type}
                  value={chosen[type.id] ?? 0}
                  hasRoom={count < offer.maxQuantity}
                  onChange={(qty) => changeCart(eventId, { quantities: { ...chosen, [type.id]: qty } })}
                />
              </TicketTypeLine>
            </Fragment>
          ))}
        </Card>
        <Text kind="small" color="muted">
          {left < limit ? t('buying.limitLeft', { limit, left }) : t('buying.limit', { limit })}
        </Text>
      </Column>
      <DiscountField eventId={eventId} check={codeCheck} />
      <Column gap={8} style={{ flexGrow: 1 }}>
        <AmountLines items={items} price={price} />
      </Column>
      <Legends />
    </Screen>
  );
}

export function SelectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useQuery(queries.discovery.event.queryOptions({ input: { id } })).data;
  const offer = useQuery(
    queries.orders.offer.queryOptions({ input: { id }, refetchInterval: 15_000, subscribed: useIsFocused() }),
  );
  const subtitle = event && `${event.title}\n${formatShort(event.startsAt)}`;
  if (offer.data) return <Selection eventId={id} offer={offer.data} subtitle={subtitle} />;
  return (
    <Screen title={t('buying.choose')} subtitle={subtitle} back={`/events/${id}`}>
      <Pending query={offer} heights={[160, 52]} />
    </Screen>
  );
}
