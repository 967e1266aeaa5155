import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import type { Order } from '@wine/contract';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { api, queries } from '@/platform/api/client';
import { mayPass } from '@/platform/api/errors';
import { queryClient } from '@/platform/api/query-cache';
import { askForPushes } from '../inbox/push-registration';
import { refreshTickets } from '../tickets/ticket-store';
import { emptyCart } from './cart';

function pollInterval(order: Order | undefined): number | false {
  if (order?.status === 'paid' || order?.status === 'refunded') return false;
  return order?.status === 'expired' ? 15_000 : 3000;
}

/** Asks Mercado Pago through the server while the screen is open, and at once when the app comes back to the front. */
export function useOrder(id: string, paymentId: string | undefined): UseQueryResult<Order> {
  const query = useQuery({
    queryKey: queries.orders.get.queryKey({ input: { id } }),
    queryFn: () => api.payments.check({ id, paymentId }),
    refetchInterval: ({ state }) => (!state.error || mayPass(state.error)) && pollInterval(state.data),
    subscribed: useIsFocused(),
  });
  const paidEventId = query.data?.status === 'paid' && query.data.eventId;
  useEffect(() => {
    if (!paidEventId) return;
    emptyCart(paidEventId);
    refreshTickets();
    void queryClient.invalidateQueries({ queryKey: queries.agenda.key() });
    // For the reminder on the day before.
    askForPushes().catch(() => {});
  }, [paidEventId]);
  return query;
}

export type Stage = 'open' | 'pending' | 'paid' | 'failed' | 'expired' | 'refunded';

/** `hasTried`: the buyer came back from the checkout with a payment, whether or not the server has seen it yet. */
export function stageOf(order: Order, secondsLeft: number, hasTried: boolean): Stage {
  if (order.status === 'paid' || order.status === 'refunded') return order.status;
  if (order.paymentInProcess) return 'pending';
  if (order.status === 'expired' || secondsLeft === 0) return 'expired';
  if (order.status === 'failed') return 'failed';
  return hasTried ? 'pending' : 'open';
}
