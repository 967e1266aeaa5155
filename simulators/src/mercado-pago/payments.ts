import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { ApiError, type World } from './books';
import { isOpen, type Preference, totalOf } from './preferences';

const statusDetails = {
  approved: 'accredited',
  authorized: 'pending_capture',
  pending: 'pending_waiting_payment',
  in_process: 'pending_review_manual',
  rejected: 'cc_rejected_insufficient_amount',
  cancelled: 'expired',
  refunded: 'refunded',
  in_mediation: 'pending',
  charged_back: 'in_process',
} as const;

export type PaymentStatus = keyof typeof statusDetails;

export const outcomes = ['approved', 'rejected', 'in_process'] as const;
export type Outcome = (typeof outcomes)[number];

export interface Payment {
  id: number;
  status: PaymentStatus;
  status_detail: string;
  external_reference: string;
  collector_id: number;
  currency_id: string;
  transaction_amount: number;
  fee_details: { type: 'application_fee'; amount: number; fee_payer: 'collector' }[];
  payment_type_id: 'credit_card';
  notification_url?: string;
  live_mode: boolean;
  date_created: string;
  date_last_updated: string;
  date_approved: string | null;
}

export interface PayOptions {
  amount?: number;
  currency?: string;
  externalReference?: string;
  notify?: boolean;
  /** As when a card's approval takes longer than the checkout had left. */
  evenIfExpired?: boolean;
}

export function findPreference(world: World, id: string | null | undefined): Preference {
  const preference = world.books.get('preferences', id ?? '');
  if (!preference) throw new ApiError(404, 'not_found', 'no such checkout');
  return preference;
}

/** With a seller, only theirs is found. */
export function findPayment(world: World, id: string | number, sellerId?: number): Payment {
  const payment = world.books.get('payments', id);
  if (!payment || (sellerId !== undefined && payment.collector_id !== sellerId))
    throw new ApiError(404, 'not_found', 'Payment not found');
  return payment;
}

function inStatus(
  world: World,
  status: PaymentStatus,
): Pick<Payment, 'status' | 'status_detail' | 'date_last_updated'> {
  return { status, status_detail: statusDetails[status], date_last_updated: world.now().toISOString() };
}

/** Sends the signed webhook once, and returns the answer's status, or 0 if there was none. */
export async function notify(world: World, payment: Payment): Promise<number> {
  if (!payment.notification_url || world.faults.dropWebhooks) return 0;
  const url = new URL(payment.notification_url);
  url.searchParams.set('data.id', String(payment.id));
  url.searchParams.set('type', 'payment');
  const requestId = randomUUID();
  const stamp = Math.floor(world.now().getTime() / 1000);
  const signature = createHmac('sha256', world.options.webhookSecret)
    .update(`id:${payment.id};request-id:${requestId};ts:${stamp};`)
    .digest('hex');
  return fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-request-id': requestId,
      'x-signature': `ts=${stamp},v1=${signature}`,
    },
    body: JSON.stringify({
      id: randomInt(2 ** 40),
      type: 'payment',
      action: payment.date_created === payment.date_last_updated ? 'payment.created' : 'payment.updated',
      data: { id: String(payment.id) },
      user_id: payment.collector_id,
      live_mode: true,
      api_version: 'v1',
      date_created: world.now().toISOString(),
    }),
    signal: AbortSignal.timeout(22_000),
  }).then(
    (response) => response.arrayBuffer().then(() => response.status),
    () => 0,
  );
}

export async function pay(
  world: World,
  preference: Preference,
  outcome: Outcome,
  options: PayOptions = {},
): Promise<{ payment: Payment; redirectUrl: string }> {
  if (!isOpen(world, preference) && !options.evenIfExpired)
    throw new ApiError(400, 'expired', 'this checkout has expired');
  const id = 90_000_000_001 + world.books.count('payments');
  const state = inStatus(world, outcome);
  const payment = world.books.put('payments', id, {
    id,
    ...state,
    external_reference: options.externalReference ?? preference.external_reference,
    collector_id: preference.collector_id,
    currency_id: options.currency ?? 'ARS',
    transaction_amount: options.amount ?? totalOf(preference),
    fee_details: [{ type: 'application_fee', amount: preference.marketplace_fee, fee_payer: 'collector' }],
    payment_type_id: 'credit_card',
    notification_url: preference.notification_url,
    live_mode: true,
    date_created: state.date_last_updated,
    date_approved: outcome === 'approved' ? state.date_last_updated : null,
  });
  if (options.notify !== false) await notify(world, payment);
  return { payment, redirectUrl: returnUrl(preference, payment) };
}

/** With no payment the buyer has left the checkout, and the service fills the query with the word `null`. */
export function returnUrl({ back_urls: back, ...preference }: Preference, payment?: Payment): string {
  const address =
    { approved: back.success, in_process: back.pending }[payment?.status as string] ?? back.failure;
  const url = new URL(address ?? preference.init_point);
  const query = {
    payment_id: payment?.id,
    status: payment?.status,
    external_reference: preference.external_reference,
    preference_id: preference.id,
  };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value ?? null));
  return url.href;
}

export function setStatus(world: World, id: number, status: PaymentStatus): Payment {
  const before = findPayment(world, id);
  const date_approved = before.date_approved ?? (status === 'approved' ? world.now().toISOString() : null);
  return world.books.put('payments', id, { ...before, ...inStatus(world, status), date_approved });
}

export function searchPayments(
  world: World,
  sellerId: number,
  query: Record<string, string | undefined>,
): object {
  const [limit, offset] = [Number(query.limit ?? 30), Number(query.offset ?? 0)];
  const { external_reference: reference } = query;
  const listed = reference === undefined ? world.books.all('payments') : world.books.paymentsFor(reference);
  const own = world.faults.hideFromSearch
    ? []
    : listed.filter(({ collector_id }) => collector_id === sellerId);
  if (query.criteria === 'desc') own.reverse();
  return { paging: { total: own.length, limit, offset }, results: own.slice(offset, offset + limit) };
}
