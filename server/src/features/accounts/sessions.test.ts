import { expect, test } from 'vitest';
import { createUser, PASSWORD } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();

async function refreshLater(refreshToken) {
  stack.clock.advance({ minutes: 11 });
  return (await stack.api.accounts.refresh({ refreshToken })).refreshToken;
}

test('an access token lasts ten minutes and cannot be altered', async () => {
  const { session } = await createUser(stack);
  const me = (token) => outcome(createClient(stack.url, async () => token).accounts.me());
  const [header, , signature] = session.accessToken.split('.');
  const claims = Buffer.from(JSON.stringify({ sub: session.user.id, exp: 9e9 })).toString('base64url');
  expect(await me(session.accessToken)).toBe('OK');
  expect(await me(`${header}.${claims}.${signature}`)).toBe('NOT_SIGNED_IN');
  stack.clock.advance({ minutes: 10 });
  expect(await me(session.accessToken)).toBe('NOT_SIGNED_IN');
});

test('a refresh whose reply was lost can be repeated, even days later', async () => {
  const { refreshToken } = (await createUser(stack)).session;
  const lost = await refreshLater(refreshToken);
  expect(lost).not.toBe(refreshToken);
  stack.clock.advance({ hours: 72 });
  expect(await refreshLater(refreshToken)).toBe(lost);
  expect(await outcome(refreshLater(lost))).toBe('OK');
});

test('parallel refreshes all get the same next token', async () => {
  const { refreshToken } = (await createUser(stack)).session;
  stack.clock.advance({ minutes: 11 });
  const sessions = await Promise.all(
    Array.from({ length: 10 }, () => stack.api.accounts.refresh({ refreshToken })),
  );
  expect(new Set(sessions.map((session) => session.refreshToken)).size).toBe(1);
  expect(await outcome(refreshLater(sessions[0].refreshToken))).toBe('OK');
});

test('a token that comes back after its successor was used ends the session', async () => {
  const first = (await createUser(stack)).session.refreshToken;
  const third = await refreshLater(await refreshLater(first));
  expect(await outcome(refreshLater(first))).toBe('NOT_SIGNED_IN');
  expect(await outcome(refreshLater(third))).toBe('NOT_SIGNED_IN');
});

test('signing out ends that sign-in alone, and a forged token ends none', async () => {
  const { email, session } = await createUser(stack);
  const other = await stack.api.accounts.signIn({ email, password: PASSWORD });
  await stack.api.accounts.signOut({ refreshToken: other.refreshToken.replace(/[^.]+$/, 'forged') });
  await stack.api.accounts.signOut({ refreshToken: session.refreshToken });
  expect(await outcome(refreshLater(session.refreshToken))).toBe('NOT_SIGNED_IN');
  expect(await outcome(refreshLater(other.refreshToken))).toBe('OK');
});

test("a browser's refresh token travels only in an httpOnly cookie", async () => {
  const { email } = await createUser(stack);
  const post = (path, body, headers) =>
    fetch(`${stack.url}/api/auth/${path}`, {
      method: 'POST',
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...headers },
    });
  const signedIn = await post('sign-in', { email, password: PASSWORD, useCookie: true });
  const [cookie, ...attributes] = signedIn.headers.get('set-cookie').split('; ');
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/api/auth']));
  expect((await signedIn.json()).refreshToken).toBeNull();
  expect(await (await post('refresh', {}, { cookie })).json()).toMatchObject({
    user: { email },
    refreshToken: null,
  });
  expect((await post('refresh', {}, { cookie, 'content-type': 'text/plain' })).status).toBe(400);
  expect((await post('sign-out', {}, { cookie })).headers.get('set-cookie')).toContain('Max-Age=0');
  expect((await post('refresh', {}, { cookie })).status).toBe(401);
});
