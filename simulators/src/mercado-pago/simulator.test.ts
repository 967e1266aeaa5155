import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import Fastify from 'fastify';
import { afterAll, describe, expect, test } from 'vitest';
import { createMercadoPago } from './simulator';

const require = createRequire(import.meta.url);
const { MercadoPagoConfig, OAuth, Payment, Preference, WebhookSignatureValidator } = require('mercadopago');

let skew = 0;
const application = {
  clientId: '42',
  clientSecret: 'secret',
  webhookSecret: 'hook',
  redirectUri: 'https://shop.example/linked',
  baseUrl: 'https://pay.example',
};
const lenient = createMercadoPago({
  ...application,
  allowHttp: true,
  now: () => new Date(Date.now() + skew),
});
const strict = createMercadoPago({ ...application, allowHttp: false });
const notices = [];
const app = Fastify().register(lenient.plugin).register(strict.plugin, { prefix: '/strict' });
app.post('/hook', async ({ headers, query, body }) => notices.push({ headers, query, body }));
const url = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close());
// The official client has no option for its address.
require('mercadopago/dist/utils/config').AppConfig.BASE_URL = url;

const verifier = 'v'.repeat(43);
const consentQuery = {
  client_id: '42',
  response_type: 'code',
  platform_id: 'mp',
  state: 's1',
  redirect_uri: application.redirectUri,
  code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  code_challenge_method: 'S256',
};
const secrets = { client_id: '42', client_secret: 'secret' };
const as = (accessToken) => new MercadoPagoConfig({ accessToken });

function tokenRequest(simulator = lenient, consent = {}) {
  const { redirectUrl } = simulator.authorize(
    `${url}/authorization?${new URLSearchParams(consentQuery)}`,
    consent,
  );
  const code = new URL(redirectUrl).searchParams.get('code');
  return {
    ...secrets,
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
    redirect_uri: application.redirectUri,
  };
}
const link = (consent) => new OAuth(as('platform')).create({ body: tokenRequest(lenient, consent) });

async function post(path, payload, token) {
  return (
    await app.inject({ method: 'POST', url: path, payload, headers: { authorization: `Bearer ${token}` } })
  ).json();
}

const item = { id: 'a', title: '<b>Cata</b>', quantity: 1, currency_id: 'ARS', unit_price: 8000.5 };
const sale = {
  items: [item],
  marketplace_fee: 400,
  external_reference: 'order-1',
  back_urls: { success: 'https://shop.example/ok', failure: 'https://shop.example/no' },
  auto_return: 'approved',
};

async function sell() {
  const tokens = await link();
  const preference = await new Preference(as(tokens.access_token)).create({
    body: { ...sale, notification_url: `${url}/hook` },
  });
  return { tokens, preference, ...(await lenient.pay(preference.init_point, 'approved')) };
}

test('the official client links a seller, sells, reads the payment and verifies its webhook', async () => {
  const { tokens, payment, redirectUrl } = await sell();
  expect(redirectUrl).toContain(
    `https://shop.example/ok?payment_id=${payment.id}&status=approved&external_reference=order-1`,
  );
  const payments = new Payment(as(tokens.access_token));
  expect(await payments.get({ id: payment.id })).toMatchObject({
    status: 'approved',
    transaction_amount: 8000.5,
    collector_id: tokens.user_id,
  });
  expect((await payments.search({ options: { external_reference: 'order-1' } })).results).toEqual([payment]);

  const { headers, query } = notices.at(-1);
  const notice = {
    xSignature: headers['x-signature'],
    xRequestId: headers['x-request-id'],
    dataId: query['data.id'],
    toleranceSeconds: 60,
  };
  expect(() => WebhookSignatureValidator.validate({ ...notice, secret: 'hook' })).not.toThrow();
  expect(() => WebhookSignatureValidator.validate({ ...notice, secret: 'other' })).toThrow();
});

test("a seller sees no other seller's payment, and nothing once revoked", async () => {
  const { payment } = await sell();
  const other = await link();
  const payments = new Payment(as(other.access_token));
  await expect(payments.get({ id: payment.id })).rejects.toMatchObject({ status: 404 });
  expect((await payments.search({ options: { external_reference: 'order-1' } })).paging.total).toBe(0);
  lenient.revoke(other.user_id);
  await expect(payments.search({})).rejects.toMatchObject({ status: 401 });
});

test('a refresh token works once', async () => {
  const { refresh_token, user_id } = await link();
  expect(await new OAuth(as('platform')).refresh({ body: { ...secrets, refresh_token } })).toMatchObject({
    user_id,
    expires_in: 15_552_000,
  });
  expect((await post('/oauth/token', { ...secrets, grant_type: 'refresh_token', refresh_token })).error).toBe(
    'invalid_grant',
  );
});

test.each([
  [{ client_secret: 'wrong' }, 'invalid_client'],
  [{ code_verifier: undefined }, 'invalid_request'],
  [{ code_verifier: 'w'.repeat(43) }, 'invalid_grant'],
  [{ redirect_uri: 'https://shop.example/other' }, 'invalid_grant'],
])('a token request with %j is %s', async (change, error) => {
  expect((await post('/oauth/token', { ...tokenRequest(), ...change })).error).toBe(error);
});

test.each([
  { client_id: '7' },
  { redirect_uri: 'https://other.example' },
  { code_challenge_method: 'plain' },
])('no consent page for %j', async (change) => {
  expect((await app.inject({ url: '/authorization', query: consentQuery })).statusCode).toBe(200);
  expect(
    (await app.inject({ url: '/authorization', query: { ...consentQuery, ...change } })).statusCode,
  ).toBe(400);
});

test.each([
  [{ items: [item, { ...item, unit_price: -100 }] }, 'invalid_items'],
  [{ items: [{ ...item, unit_price: 10.005 }] }, 'invalid_items'],
  [{ items: [{ ...item, unit_price: 0.5 }], marketplace_fee: 0 }, 'invalid_items'],
  [{ marketplace_fee: 9000 }, 'invalid_marketplace_fee'],
  [{ external_reference: 'a b' }, 'invalid_external_reference'],
  [{ back_urls: { success: 'http://shop.example' } }, 'invalid_back_urls'],
  [{ back_urls: { success: 'https://localhost' } }, 'invalid_back_urls'],
  [{ back_urls: {} }, 'invalid_auto_return'],
  [{ notification_url: 'http://shop.example' }, 'invalid_notification_url'],
  [{ expiration_date_to: '2999-01-01T00:00:00Z' }, 'invalid_expiration_date_to'],
  [{ expiration_date_to: '2020-01-01T00:00:00.000-03:00' }, 'invalid_expiration_date_to'],
  [{}, undefined],
])('a preference with %j: %s', async (change, error) => {
  const { access_token } = await post('/strict/oauth/token', tokenRequest(strict));
  expect((await post('/strict/checkout/preferences', { ...sale, ...change }, access_token)).error).toBe(
    error,
  );
});

describe.skipIf(!process.env.OUTSIDE_FILES)("against Mercado Pago's OpenAPI file", () => {
  test('requests, replies, webhooks and errors fit their schemas', async () => {
    const ajv = addFormats(new Ajv({ strict: false }));
    ajv.addSchema(
      JSON.parse(readFileSync(`${process.env.OUTSIDE_FILES}/reference/mp-openapi.json`, 'utf8')),
      'mp',
    );
    const errorsIn = (pointer, value) => (ajv.validate(`mp#/${pointer}`, value) ? null : ajv.errorsText());
    const { tokens, preference, payment } = await sell();
    const samples = {
      PreferenceRequest: sale,
      Preference: preference,
      Payment: payment,
      PaymentSearchResult: await new Payment(as(tokens.access_token)).search({}),
      WebhookNotification: notices.at(-1).body,
      Error: await post('/checkout/preferences', sale, 'unknown'),
    };
    for (const [name, sample] of Object.entries(samples))
      expect([name, errorsIn(`components/schemas/${name}`, sample)]).toEqual([name, null]);
    expect(
      errorsIn('paths/~1oauth~1token/post/responses/200/content/application~1json/schema', tokens),
    ).toBeNull();
    expect(errorsIn('components/schemas/Payment', { ...payment, status: 'paid' })).toContain('status');
  });
});

test('the checkout shows titles as text, and neither it nor a code outlives its time', async () => {
  const expiration_date_to = new Date(Date.now() + 300_000).toISOString().replace('Z', '+00:00');
  const { id, init_point } = await post(
    '/checkout/preferences',
    { ...sale, expires: true, expiration_date_to },
    (await link()).access_token,
  );
  const page = async () => (await app.inject(`/checkout/v1/redirect?pref_id=${id}`)).body;
  const request = tokenRequest();
  expect(await page()).toMatch(/&lt;b&gt;Cata.*Aprobar el pago/s);
  skew = 600_000;
  expect(await page()).not.toContain('Aprobar el pago');
  await expect(lenient.pay(init_point, 'approved')).rejects.toThrow('expired');
  expect((await post('/oauth/token', request)).error).toBe('invalid_grant');
});
