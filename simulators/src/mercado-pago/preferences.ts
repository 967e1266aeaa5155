import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { ApiError, isAcceptedUrl, type World } from './books';

const MINIMUM_PESOS = 2;

const Pesos = v.pipe(
  v.number(),
  v.check((pesos) => Number(pesos.toFixed(2)) === pesos, 'has more than two decimals'),
);
const Stamp = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}[+-]\d\d:\d\d$/));
const OptionalText = v.optional(v.string());

const Item = v.object({
  id: OptionalText,
  title: v.pipe(v.string(), v.nonEmpty()),
  quantity: v.pipe(v.number(), v.integer(), v.minValue(1)),
  currency_id: v.optional(v.literal('ARS'), 'ARS'),
  unit_price: v.pipe(Pesos, v.gtValue(0)),
});

const PreferenceRequest = v.object({
  items: v.pipe(v.array(Item), v.nonEmpty()),
  marketplace_fee: v.optional(v.pipe(Pesos, v.minValue(0)), 0),
  external_reference: v.optional(v.pipe(v.string(), v.regex(/^[\w-]{0,64}$/)), ''),
  back_urls: v.optional(
    v.object({ success: OptionalText, pending: OptionalText, failure: OptionalText }),
    {},
  ),
  auto_return: v.optional(v.picklist(['approved', 'all'])),
  notification_url: v.optional(v.pipe(v.string(), v.maxLength(248))),
  expires: v.optional(v.boolean(), false),
  expiration_date_from: v.optional(Stamp),
  expiration_date_to: v.optional(Stamp),
  binary_mode: v.optional(v.boolean(), false),
  statement_descriptor: v.optional(v.pipe(v.string(), v.maxLength(13))),
  payment_methods: v.optional(
    v.object({
      excluded_payment_types: v.optional(
        v.array(v.object({ id: v.pipe(v.string(), v.notValue('account_money')) })),
      ),
    }),
  ),
});

export type Preference = v.InferOutput<typeof PreferenceRequest> & {
  id: string;
  init_point: string;
  collector_id: number;
  date_created: string;
};

export function totalOf({ items }: Pick<Preference, 'items'>): number {
  return items.reduce((cents, item) => cents + item.quantity * Math.round(item.unit_price * 100), 0) / 100;
}

export function isOpen(
  world: World,
  { expires, expiration_date_from: from, expiration_date_to: to }: Preference,
): boolean {
  const now = world.now().getTime();
  return !expires || ((!from || Date.parse(from) <= now) && (!to || now < Date.parse(to)));
}

export function createPreference(world: World, sellerId: number, body: unknown): Preference {
  const parsed = v.safeParse(PreferenceRequest, body);
  if (!parsed.success) {
    const [issue] = parsed.issues;
    throw new ApiError(
      400,
      `invalid_${issue.path?.[0].key ?? 'items'}`,
      `${v.getDotPath(issue)}: ${issue.message}`,
    );
  }
  const request = parsed.output;
  const broken = Object.entries({
    invalid_items: totalOf(request) < MINIMUM_PESOS,
    invalid_marketplace_fee: request.marketplace_fee > totalOf(request),
    invalid_back_urls: Object.values(request.back_urls).some((url) => !isAcceptedUrl(world, url)),
    invalid_auto_return: request.auto_return && !request.back_urls.success,
    invalid_notification_url: request.notification_url && !isAcceptedUrl(world, request.notification_url),
    invalid_expiration_date_to:
      request.expiration_date_to && !(Date.parse(request.expiration_date_to) > world.now().getTime()),
    collector_does_not_comply_with_current_regulation: !world.books.get('sellers', sellerId)?.verified,
  }).find(([, isBroken]) => isBroken);
  if (broken) throw new ApiError(400, broken[0]);

  const id = `${sellerId}-${randomUUID()}`;
  return world.books.put('preferences', id, {
    ...request,
    id,
    init_point: `${world.options.baseUrl}/checkout/v1/redirect?pref_id=${id}`,
    collector_id: sellerId,
    date_created: world.now().toISOString(),
  });
}
