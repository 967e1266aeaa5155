import { expect, test } from 'vitest';
import { readServeConfig } from './config';

const complete = {
  DATABASE_URL: 'postgres://wine@db/wine',
  PUBLIC_URL: ' https://entradas.example.com/ ',
  SECRET: '9f2c4e6a8b0d1357fedcba9876543210',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hola@example.com',
  MP_CLIENT_ID: '1',
  MP_CLIENT_SECRET: 's',
  MP_WEBHOOK_SECRET: 'w',
};

test('the defaults are the live provider and a 5% fee', () => {
  expect(readServeConfig(complete)).toMatchObject({
    publicUrl: 'https://entradas.example.com',
    feePercent: 5,
    minimumChargeCents: 200,
    simulatedPayments: false,
    trustedProxies: [],
    mercadoPago: { apiUrl: 'https://api.mercadopago.com' },
  });
  expect(
    readServeConfig({ ...complete, FEE_PERCENT: '3,5', MP_API_URL: 'http://127.0.0.1:9' }).feePercent,
  ).toBe(3.5);
});

test('every missing setting is named at once', () => {
  for (const name of Object.keys(complete))
    expect(() => readServeConfig({ SECRET: ' ' })).toThrow(`${name} is missing`);
});

test.each([
  ['PUBLIC_URL', 'http://entradas.example.com'],
  ['PUBLIC_URL', 'entradas'],
  ['MP_API_URL', 'http://127.0.0.1.example.com'],
  ['SECRET', 'a'.repeat(40)],
  ['FEE_PERCENT', 'five'],
  ['TIME_ZONE', 'Mendoza'],
  ['PORT', '70000'],
])('%s=%s is refused', (name, value) => {
  expect(() => readServeConfig({ ...complete, [name]: value })).toThrow(`${name} must`);
});
