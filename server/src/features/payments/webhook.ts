import { createHmac } from 'node:crypto';
import { Id } from '@wine/contract';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Context } from '../../platform/context';
import { refusal } from '../../platform/errors';
import { isSameSecret } from '../../platform/secrets';
import { ProviderError } from '../sellers/mercado-pago';
import { askProvider } from './ask-provider';

export const WEBHOOK_PATH = '/api/webhooks/mercado-pago';

const PaymentNotice = v.object({
  type: v.literal('payment'),
  'data.id': v.pipe(v.string(), v.digits()),
  order: Id,
});

/** The stamp is signed as received, in seconds or milliseconds. Its age is ignored: a replay only causes a fetch. */
function isSigned({ headers }: FastifyRequest, paymentId: string, secret: string): boolean {
  const parts = new URLSearchParams(String(headers['x-signature']).replace(/\s/g, '').replaceAll(',', '&'));
  const manifest = Object.entries({
    id: paymentId,
    'request-id': headers['x-request-id'],
    ts: parts.get('ts'),
  })
    .flatMap(([name, value]) => (value ? [`${name}:${value};`] : []))
    .join('');
  return isSameSecret(parts.get('v1') ?? '', createHmac('sha256', secret).update(manifest).digest('hex'));
}

/** Other topics, and the unsigned IPN form, are acknowledged and ignored. */
export async function receiveWebhook(ctx: Context, request: FastifyRequest): Promise<void> {
  const notice = v.safeParse(PaymentNotice, request.query);
  if (!notice.success) return;
  const { order, 'data.id': paymentId } = notice.output;
  if (!isSigned(request, paymentId, ctx.config.mercadoPago.webhookSecret)) {
    ctx.log.warn({ orderId: order }, 'a webhook had a wrong signature');
    throw refusal('NOT_SIGNED_IN');
  }
  await askProvider(ctx, order, { paymentId, search: false }).catch((error: unknown) => {
    // Anything but a 200 makes Mercado Pago send it again.
    throw error instanceof ProviderError ? refusal('PROVIDER_UNAVAILABLE') : error;
  });
}
