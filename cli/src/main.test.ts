import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signUpInput } from '@wine/server/test/builders';
import { createClient } from '@wine/server/test/client';
import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

const dataDir = mkdtempSync(join(tmpdir(), 'wine-cli-'));
beforeAll(() => execa({ preferLocal: true })`tsx scripts/build.ts command`);
afterAll(() => rmSync(dataDir, { recursive: true }));

function run(command, env = {}) {
  const child = execa('node', ['dist/wine-events.js', command], {
    extendEnv: false,
    env: { PATH: process.env.PATH, DATA_DIR: dataDir, ...env },
    reject: false,
    all: true,
  });
  let output = '';
  child.all.on('data', (chunk) => {
    output += chunk;
  });
  onTestFinished(() => child.kill('SIGKILL') && child);
  return {
    child,
    prints: (text) => expect.poll(() => output, { timeout: 90_000 }).toMatch(text),
    output: () => output,
  };
}

test('the demo starts with sample data, prints codes, is alone in its folder and survives a kill', {
  timeout: 180_000,
}, async () => {
  const PORT = String(await getPort());
  const api = createClient(`http://127.0.0.1:${PORT}`);
  const demo = run('demo', { PORT });
  await demo.prints(`http://localhost:${PORT}`);
  const { items } = await api.discovery.events({});
  expect(items).toHaveLength(10);
  expect((await api.service.config()).simulatedPayments).toBe(true);

  const input = signUpInput();
  const { challengeId } = await api.accounts.signUp(input);
  await demo.prints(/^ +\d{6}$/m);
  await api.accounts.confirm({ challengeId, code: demo.output().match(/^ +(\d{6})$/m)[1] });
  expect(await run('migrate').child).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Another process is using'),
  });

  demo.child.kill('SIGKILL');
  const again = run('demo', { PORT });
  await again.prints(`http://localhost:${PORT}`);
  expect((await api.discovery.events({})).items).toEqual(items);
  const { accessToken } = await api.accounts.signIn(input);
  const buyer = createClient(`http://127.0.0.1:${PORT}`, async () => accessToken);
  const [type] = (await api.orders.offer({ id: items[0].id })).ticketTypes;
  const order = await buyer.orders.hold({
    eventId: items[0].id,
    idempotencyKey: challengeId,
    items: [{ ticketTypeId: type.id, qty: 1 }],
    totalCents: type.priceCents,
  });
  expect((await buyer.payments.checkout({ id: order.id, returnTo: 'web' })).url).toContain('/simulated/');

  again.child.kill('SIGTERM');
  expect((await again.child).exitCode).toBe(0);
  expect((await run('migrate').child).stdout).toBe('The database is up to date.');
});

test('serve refuses to start, and names every missing or unsafe setting', async () => {
  const { exitCode, stderr } = await run('serve', { PUBLIC_URL: 'http://example.com', SECRET: 'short' })
    .child;
  expect(exitCode).toBe(1);
  for (const line of [
    'DATABASE_URL is missing',
    'MP_WEBHOOK_SECRET is missing',
    'PUBLIC_URL must use https',
    'SECRET must be',
  ])
    expect(stderr).toContain(line);
  expect(stderr).not.toContain('    at ');
});
