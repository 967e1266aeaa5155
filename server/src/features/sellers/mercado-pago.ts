import { createHash } from 'node:crypto';
import * as v from 'valibot';
import type { Config } from '../../platform/config';

const TIMEOUT_MS = 10_000;
const SEARCH_LIMIT = 50;

export const LINK_RETURN_PATH = '/api/return/payment-account';

/** The address to register with the Mercado Pago application. */
export function linkRedirectUri(publicUrl: string): string {
  return publicUrl + LINK_RETURN_PATH;
}

/** `unavailable` may pass, and the call may have taken effect. `unauthorized` is the seller's token. */
export class ProviderError extends Error {
  constructor(
    readonly kind: 'unavailable' | 'unauthorized' | 'not_found' | 'refused',
    message: string,
  ) {
    super(`Mercado Pago: ${message}`);
  }
}

const NumericId = v.pipe(v.union([v.number(), v.string()]), v.toString());
const Centavos = v.pipe(
  v.number(),
  v.transform((pesos) => Math.round(pesos * 100)),
);

const Tokens = v.object({
  access_token: v.string(),
  refresh_token: v.string(),
  expires_in: v.number(),
  user_id: NumericId,
});
export type Tokens = v.InferOutput<typeof Tokens>;

const Payment = v.pipe(
  v.object({
    id: NumericId,
    status: v.string(),
    external_reference: v.nullish(v.string()),
    transaction_amount: Centavos,
    currency_id: v.string(),
    collector_id: v.nullish(NumericId),
    // Search results are reported to name the seller this way.
    collector: v.nullish(v.object({ id: NumericId })),
    date_last_updated: v.pipe(v.string(), v.toDate()),
  }),
  v.transform((payment) => ({
    id: payment.id,
    status: payment.status,
    reference: payment.external_reference,
    amountCents: payment.transaction_amount,
    currency: payment.currency_id,
    collectorId: payment.collector_id ?? payment.collector?.id,
    updatedAt: payment.date_last_updated,
  })),
);
export type ProviderPayment = v.InferOutput<typeof Payment>;

function kindOf(status: number): ProviderError['kind'] {
  if (status === 401) return 'unauthorized';
  if (status === 404) return 'not_found';
  return status === 400 || status === 403 ? 'refused' : 'unavailable';
}

async function call<Reply extends v.GenericSchema>(
  config: Config,
  path: string,
  reply: Reply,
  { token, body }: { token?: string; body?: object },
): Promise<v.InferOutput<Reply>> {
  try {
    const response = await fetch(config.mercadoPago.apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return v.parse(reply, await response.json());
    throw new ProviderError(
      kindOf(response.status),
      `${response.status} ${(await response.text()).slice(0, 500)}`,
    );
  } catch (error) {
    throw error instanceof ProviderError ? error : new ProviderError('unavailable', String(error));
  }
}

export function authorizationUrl(
  { mercadoPago, publicUrl }: Config,
  state: string,
  verifier: string,
): string {
  const query = new URLSearchParams({
    client_id: mercadoPago.clientId,
    response_type: 'code',
    platform_id: 'mp',
    state,
    redirect_uri: linkRedirectUri(publicUrl),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  return `${mercadoPago.authUrl}/authorization?${query}`;
}

export function exchangeCode(config: Config, code: string, verifier: string): Promise<Tokens> {
  const body = {
    client_id: config.mercadoPago.clientId,
    client_secret: config.mercadoPago.clientSecret,
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
    redirect_uri: linkRedirectUri(config.publicUrl),
  };
  return call(config, '/oauth/token', Tokens, { body });
}

interface Checkout {
  reference: string;
  title: string;
  totalCents: number;
  feeCents: number;
  /** With its offset, in whole seconds. */
  expiresAt: string;
  returnUrl: string;
  notificationUrl: string;
}

/** Returns the address of the hosted checkout. */
export async function createPreference(config: Config, token: string, checkout: Checkout): Promise<string> {
  const { reference, returnUrl } = checkout;
  const body = {
    // One item at the final total: discounts have no field, and negative prices are refused.
    items: [
      {
        id: reference,
        title: checkout.title,
        quantity: 1,
        currency_id: 'ARS',
        unit_price: checkout.totalCents / 100,
      },
    ],
    marketplace_fee: checkout.feeCents / 100,
    external_reference: reference,
    back_urls: { success: returnUrl, pending: returnUrl, failure: returnUrl },
    auto_return: 'approved',
    notification_url: checkout.notificationUrl,
    expires: true,
    expiration_date_to: checkout.expiresAt.replace(/(?=[+-]\d\d:\d\d$)/, '.000'),
    // Seats cannot wait for a review or for cash.
    binary_mode: true,
    payment_methods: { excluded_payment_types: [{ id: 'ticket' }, { id: 'atm' }] },
  };
  const { init_point } = await call(config, '/checkout/preferences', v.object({ init_point: v.string() }), {
    token,
    body,
  });
  return init_point;
}

/** Null if this seller has no such payment. */
export function fetchPayment(config: Config, token: string, id: string): Promise<ProviderPayment | null> {
  return call(config, `/v1/payments/${encodeURIComponent(id)}`, Payment, { token }).catch(
    (error: ProviderError) => {
      if (error.kind === 'not_found') return null;
      throw error;
    },
  );
}

/** The newest payments for a reference. */
export async function searchPayments(
  config: Config,
  token: string,
  reference: string,
): Promise<ProviderPayment[]> {
  const query = new URLSearchParams({
    external_reference: reference,
    sort: 'date_created',
    criteria: 'desc',
    limit: `${SEARCH_LIMIT}`,
  });
  const { results } = await call(
    config,
    `/v1/payments/search?${query}`,
    v.object({ results: v.array(Payment) }),
    { token },
  );
  return results;
}
