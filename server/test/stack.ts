import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createExpoPush, createMercadoPago } from '@wine/simulators';
import Fastify from 'fastify';
import getPort from 'get-port';
import { pino } from 'pino';
import { type Config, linkRedirectUri, type Mail, readBaseConfig, startServer } from '../src';
import { createClient } from './client';

export interface StackOptions {
  /** Without it, the embedded database. */
  databaseUrl?: string;
  webDir?: string;
  config?: Partial<Config>;
}

const credentials = {
  clientId: '1234567890',
  clientSecret: 'test-client-secret',
  webhookSecret: 'test-webhook-secret',
};

/** The real server on loopback, with simulated payments and pushes, a mailbox and a clock that tests can move. */
export async function startStack({ databaseUrl, webDir, config: overrides }: StackOptions = {}) {
  let skew = 0;
  const clock = {
    now: () => new Date(Date.now() + skew),
    advance({ hours = 0, minutes = 0, seconds = 0 }) {
      skew += ((hours * 60 + minutes) * 60 + seconds) * 1000;
    },
  };

  const [port, providerPort] = [await getPort(), await getPort()];
  const [url, providerUrl] = [`http://127.0.0.1:${port}`, `http://localhost:${providerPort}`];
  const mercadoPago = createMercadoPago({
    ...credentials,
    redirectUri: linkRedirectUri(url),
    baseUrl: providerUrl,
    allowHttp: true,
    now: clock.now,
  });
  const expoPush = createExpoPush({ accessToken: 'test-push-token', now: clock.now });
  const provider = Fastify({ forceCloseConnections: true })
    .register(mercadoPago.plugin)
    .register(expoPush.plugin);
  await provider.listen({ port: providerPort });

  const dataDir = await mkdtemp(join(tmpdir(), 'wine-test-'));
  const config: Config = {
    ...readBaseConfig({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl, MAP_STYLE_URL: 'none' }),
    host: '127.0.0.1',
    port,
    publicUrl: url,
    secret: 'a secret that only the tests ever use',
    trustedProxies: [],
    smtp: null,
    push: { url: providerUrl, accessToken: 'test-push-token' },
    mercadoPago: { ...credentials, apiUrl: providerUrl, authUrl: providerUrl },
    simulatedPayments: true,
    ...overrides,
  };
  const mails: Mail[] = [];
  const mailer = config.smtp ? undefined : { send: async (mail: Mail) => void mails.push(mail), close() {} };
  const options = {
    config,
    webDir,
    mailer,
    now: clock.now,
    log: pino({ level: process.env.LOG_LEVEL ?? 'error' }),
  };
  const servers = [await startServer(options)];

  /** Everything mailed to an address so far, once the jobs that are ready have run. */
  async function mailsTo(email: string) {
    for (const { ctx } of servers) await ctx.jobs.drain();
    return mails.filter(({ to }) => to === email);
  }

  return {
    url,
    config,
    clock,
    mercadoPago,
    expoPush,
    /** The API as a visitor. */
    api: createClient(url),
    get ctx() {
      return servers[0].ctx;
    },
    /** Runs every sweep and every job that is ready. */
    catchUp: () => servers[0].catchUp(),
    mailsTo,
    /** The code in the latest mail to an address. */
    codeFor: async (email: string) => (await mailsTo(email)).at(-1)?.text.match(/^\d{6,12}$/m)?.[0] ?? '',
    async restart() {
      await servers[0].stop();
      servers[0] = await startServer(options);
    },
    /** Another server on the same PostgreSQL; returns its address. */
    async addServer() {
      const otherPort = await getPort();
      servers.push(await startServer({ ...options, config: { ...config, port: otherPort } }));
      return `http://127.0.0.1:${otherPort}`;
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await provider.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
