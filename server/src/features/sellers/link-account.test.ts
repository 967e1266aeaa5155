import { expect, test } from 'vitest';
import { createUser, linkSeller } from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';
import { accessTokenOf, findActiveSeller } from './seller-account';

const stack = useStack();

async function consent(user, returnTo = 'web') {
  const { url } = await user.api.sellers.startLink({ returnTo });
  const { redirectUrl } = stack.mercadoPago.authorize(url);
  return { url, redirectUrl, ...Object.fromEntries(new URL(redirectUrl).searchParams) };
}

test('linking uses state and PKCE, can be repeated, and stores the tokens encrypted', async () => {
  const user = await createUser(stack);
  expect(await user.api.sellers.account()).toEqual({ linked: false, collectorId: null });
  const answer = await consent(user);
  expect(new URL(answer.url).searchParams.get('code_challenge_method')).toBe('S256');
  const linked = await user.api.sellers.finishLink(answer);
  expect(linked.linked).toBe(true);
  expect(await user.api.sellers.finishLink(answer)).toEqual(linked);
  const seller = await findActiveSeller(stack.ctx.db, user.id);
  expect(JSON.stringify(seller)).not.toContain(await accessTokenOf(stack.ctx, seller));
});

test("another user's state, another link's code and a stale link all fail", async () => {
  const [user, other] = [await createUser(stack), await createUser(stack)];
  const [own, others] = [await consent(user), await consent(other)];
  expect(await outcome(user.api.sellers.finishLink(others))).toBe('LINK_FAILED');
  expect(await outcome(user.api.sellers.finishLink({ state: own.state, code: others.code }))).toBe(
    'LINK_FAILED',
  );
  stack.clock.advance({ hours: 1 });
  expect(await outcome(user.api.sellers.finishLink(own))).toBe('LINK_FAILED');
  expect((await user.api.sellers.account()).linked).toBe(false);
});

test('linking again replaces the account', async () => {
  const user = await createUser(stack);
  await linkSeller(stack, user, { collectorId: 111 });
  await linkSeller(stack, user, { collectorId: 222 });
  expect(await user.api.sellers.account()).toEqual({ linked: true, collectorId: '222' });
});

test('the answer goes on to the web app, or through a page that reopens the phone app', async () => {
  const user = await createUser(stack);
  const web = await consent(user);
  const location = (await fetch(web.redirectUrl, { redirect: 'manual' })).headers.get('location');
  expect(location).toBe(`/organizer/linked?code=${web.code}&state=${web.state}`);
  const page = await (await fetch(`${(await consent(user, 'app')).redirectUrl}&error="><script>`)).text();
  expect(page).toContain('href="wineevents://organizer/linked?code=');
  expect(page).not.toContain('<script>');
});
