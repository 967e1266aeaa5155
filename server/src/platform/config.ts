import { resolve } from 'node:path';
import { parsePesos } from '@wine/contract';
import * as v from 'valibot';
import { StartupError } from './startup-error';

/** What every command reads. */
export interface BaseConfig {
  port: number;
  dataDir: string;
  /** Null uses the embedded database in `dataDir`. */
  databaseUrl: string | null;
  timeZone: string;
  feePercent: number;
  minimumChargeCents: number;
  mapStyleUrl: string | null;
  logLevel: string;
}

export interface Config extends BaseConfig {
  host: string;
  /** The origin that people and Mercado Pago reach. */
  publicUrl: string;
  secret: string;
  /** Addresses whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Null writes mail to the log. */
  smtp: { url: string; from: string } | null;
  mercadoPago: {
    apiUrl: string;
    authUrl: string;
    clientId: string;
    clientSecret: string;
    webhookSecret: string;
  };
  /** Null records pushes in a table. */
  push: { url: string; accessToken?: string } | null;
  simulatedPayments: boolean;
}

export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

const Text = v.string();

const urlWith = (schemes: RegExp, example: string) =>
  v.pipe(
    Text,
    v.check((url) => URL.canParse(url) && schemes.test(url), `must be a URL such as ${example}`),
  );

const SafeUrl = v.config(
  v.pipe(
    urlWith(/^https?:/i, 'https://example.com'),
    v.check((url) => /^https:/i.test(url) || isLoopback(url), 'must use https, unless it is on loopback'),
    v.transform((url) => url.replace(/\/+$/, '')),
  ),
  { abortPipeEarly: true },
);

const numberBetween = (min: number, max: number, pattern: RegExp) =>
  v.pipe(
    Text,
    v.transform((text) => (pattern.test(text) ? Number(text.replace(',', '.')) : Number.NaN)),
    v.check((number) => number >= min && number <= max, `must be a number from ${min} to ${max}`),
  );

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const DatabaseUrl = urlWith(/^postgres(ql)?:/, 'postgres://user:password@host/database');

const baseSettings = {
  PORT: v.optional(numberBetween(1, 65_535, /^\d+$/), '3000'),
  DATA_DIR: v.optional(Text, 'data'),
  DATABASE_URL: v.optional(DatabaseUrl),
  TIME_ZONE: v.optional(
    v.pipe(Text, v.check(isTimeZone, 'must be an IANA time zone')),
    'America/Argentina/Buenos_Aires',
  ),
  FEE_PERCENT: v.optional(numberBetween(0, 50, /^\d+([.,]\d{1,2})?$/), '5'),
  MINIMUM_CHARGE: v.optional(
    v.pipe(Text, v.transform(parsePesos), v.number('must be an amount in pesos')),
    '2',
  ),
  MAP_STYLE_URL: v.optional(
    v.union([v.literal('none'), SafeUrl], 'must be an https URL, or none'),
    'https://tiles.openfreemap.org/styles/positron',
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent'),
    'info',
  ),
};
const BaseSettings = v.object(baseSettings);

const ServeSettings = v.object(
  {
    ...baseSettings,
    DATABASE_URL: DatabaseUrl,
    HOST: v.optional(Text, '0.0.0.0'),
    PUBLIC_URL: v.pipe(
      SafeUrl,
      v.check((url) => !URL.canParse(url) || new URL(url).pathname === '/', 'must have no path'),
    ),
    SECRET: v.pipe(
      Text,
      v.check(
        (secret) => secret.length >= 32 && new Set(secret).size >= 10,
        'must be at least 32 random characters, as from `openssl rand -hex 32`',
      ),
    ),
    TRUSTED_PROXIES: v.optional(Text, ''),
    SMTP_URL: urlWith(/^smtps?:/, 'smtps://user:password@host'),
    MAIL_FROM: v.pipe(Text, v.includes('@', 'must hold an e-mail address')),
    EXPO_PUSH_URL: v.optional(SafeUrl, 'https://exp.host'),
    EXPO_ACCESS_TOKEN: v.optional(Text),
    MP_CLIENT_ID: Text,
    MP_CLIENT_SECRET: Text,
    MP_WEBHOOK_SECRET: Text,
    MP_API_URL: v.optional(SafeUrl, 'https://api.mercadopago.com'),
    MP_AUTH_URL: v.optional(SafeUrl, 'https://auth.mercadopago.com.ar'),
  },
  'is missing',
);

type Environment = Record<string, string | undefined>;

function parseSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: Environment,
): v.InferOutput<Schema> {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = v.safeParse(schema, Object.fromEntries(given));
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `  ${v.getDotPath(issue)} ${issue.message}`);
  throw new StartupError(['These settings need attention:', ...lines].join('\n'));
}

function toBaseConfig(settings: v.InferOutput<typeof BaseSettings>): BaseConfig {
  return {
    port: settings.PORT,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL ?? null,
    timeZone: settings.TIME_ZONE,
    feePercent: settings.FEE_PERCENT,
    minimumChargeCents: settings.MINIMUM_CHARGE,
    mapStyleUrl: settings.MAP_STYLE_URL === 'none' ? null : settings.MAP_STYLE_URL,
    logLevel: settings.LOG_LEVEL,
  };
}

export function readBaseConfig(environment: Environment = process.env): BaseConfig {
  return toBaseConfig(parseSettings(BaseSettings, environment));
}

/** Production has no default secret, and names every missing or unsafe setting at once. */
export function readServeConfig(environment: Environment = process.env): Config {
  const settings = parseSettings(ServeSettings, environment);
  return {
    ...toBaseConfig(settings),
    host: settings.HOST,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    secret: settings.SECRET,
    trustedProxies: settings.TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean),
    smtp: { url: settings.SMTP_URL, from: settings.MAIL_FROM },
    mercadoPago: {
      apiUrl: settings.MP_API_URL,
      authUrl: settings.MP_AUTH_URL,
      clientId: settings.MP_CLIENT_ID,
      clientSecret: settings.MP_CLIENT_SECRET,
      webhookSecret: settings.MP_WEBHOOK_SECRET,
    },
    push: { url: settings.EXPO_PUSH_URL, accessToken: settings.EXPO_ACCESS_TOKEN },
    simulatedPayments: false,
  };
}
