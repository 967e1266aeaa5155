import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { contract } from '@wine/contract';
import { afterAll, expect, test } from 'vitest';
import { useStack } from '../../test/use-stack';

const webDir = mkdtempSync(join(tmpdir(), 'wine-web-'));
writeFileSync(join(webDir, 'index.html'), '<title>the app</title>');
afterAll(() => rmSync(webDir, { recursive: true }));
const stack = useStack({ webDir });
const routes = Object.values(contract)
  .flatMap(Object.values)
  .map((procedure) => ({ ...procedure['~orpc'].route, ...procedure['~orpc'].meta }));

test('each route asks for a sign-in exactly when the contract says so', async () => {
  for (const { method, path, access } of routes.filter(({ path }) => path !== '/auth/refresh')) {
    const { status } = await fetch(`${stack.url}/api${path.replace(/{\w+}/g, randomUUID())}`, { method });
    expect([path, status === 401, status < 500]).toEqual([path, access === 'user', true]);
  }
});

test('the OpenAPI document has every route, with its fields', async () => {
  const { paths } = await (await fetch(`${stack.url}/api/openapi.json`)).json();
  for (const { method, path } of routes) expect(paths[path]).toHaveProperty(method.toLowerCase());
  expect(paths['/orders'].post.requestBody.content['application/json'].schema.required).toContain(
    'totalCents',
  );
});

test.each([
  ['{"email":', 'INVALID_INPUT'],
  ['[]', 'INVALID_INPUT'],
  [JSON.stringify({ email: 'x'.repeat(200_000) }), 'TOO_LARGE'],
])('a bad body gets a code: %#', async (body, code) => {
  const response = await fetch(`${stack.url}/api/auth/sign-in`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json' },
  });
  expect((await response.json()).code).toBe(code);
});

test('screens get the app, while missing files and routes are not found', async () => {
  for (const path of ['/', '/orders/1?a=b.c'])
    expect(await (await fetch(stack.url + path)).text()).toContain('the app');
  for (const path of ['/_expo/gone.js', '/api/nothing'])
    expect((await fetch(stack.url + path)).status).toBe(404);
  expect(await stack.api.service.health()).toEqual({ status: 'ok' });
});
