import { expect, test } from 'vitest';
import { createUser, PASSWORD } from '../../../test/builders';
import { outcome, tally, useStack } from '../../../test/use-stack';

const stack = useStack();
const signIn = (email, password = PASSWORD) => stack.api.accounts.signIn({ email, password });
const guess = (email, count) => tally(Array.from({ length: count }, () => signIn(email, 'a wrong guess')));

test('the address is read whatever its case and spaces, and the password however its accents were typed', async () => {
  const user = await createUser(stack, { password: 'torrontés 2024' });
  expect((await signIn(` ${user.email.toUpperCase()} `, 'torrontés 2024'.normalize('NFD'))).user.id).toBe(
    user.id,
  );
});

test('guesses are limited alike with and without an account, and others at the same address go on', async () => {
  const [target, neighbour] = [await createUser(stack), await createUser(stack)];
  for (const email of [target.email, 'nobody@example.com']) {
    expect(await guess(email, 14)).toEqual({ WRONG_CREDENTIALS: 10, TOO_MANY_ATTEMPTS: 4 });
  }
  expect(await outcome(signIn(target.email))).toBe('TOO_MANY_ATTEMPTS');
  expect(await outcome(signIn(neighbour.email))).toBe('OK');
  stack.clock.advance({ minutes: 15 });
  expect(await outcome(signIn(target.email))).toBe('OK');
});

test('right passwords use up no attempts', async () => {
  const { email } = await createUser(stack);
  for (let count = 0; count < 12; count++) expect(await outcome(signIn(email))).toBe('OK');
});

test("a stranger's failures end no sign-in and block no reset", async () => {
  const { email, session } = await createUser(stack);
  const own = await stack.api.accounts.requestReset({ email });
  const code = await stack.codeFor(email);
  await guess(email, 14);
  const strangers = await stack.api.accounts.requestReset({ email });
  await tally(
    Array.from({ length: 9 }, () =>
      stack.api.accounts.reset({ ...strangers, code: '1234567', password: 'stolen account' }),
    ),
  );

  expect(await outcome(stack.api.accounts.refresh({ refreshToken: session.refreshToken }))).toBe('OK');
  expect(await outcome(stack.api.accounts.reset({ ...own, code, password: 'a new password' }))).toBe('OK');
  expect(await outcome(signIn(email, 'a new password'))).toBe('OK');
});

test('a reset ends other sign-ins, and its code cannot set a second password', async () => {
  const { email, session } = await createUser(stack);
  const answer = { ...(await stack.api.accounts.requestReset({ email })), code: await stack.codeFor(email) };
  expect(await outcome(stack.api.accounts.confirm(answer))).toBe('EMAIL_CODE_EXPIRED');
  await stack.api.accounts.reset({ ...answer, password: 'a new password' });
  expect(await outcome(stack.api.accounts.reset({ ...answer, password: 'a new password' }))).toBe('OK');
  expect(await outcome(stack.api.accounts.reset({ ...answer, password: 'yet another one' }))).toBe(
    'EMAIL_CODE_EXPIRED',
  );
  expect(await outcome(signIn(email))).toBe('WRONG_CREDENTIALS');
  expect(await outcome(stack.api.accounts.refresh({ refreshToken: session.refreshToken }))).toBe(
    'NOT_SIGNED_IN',
  );
});

test('a reset for an unknown address answers the same and mails nothing', async () => {
  const challenge = await stack.api.accounts.requestReset({ email: 'unknown@example.com' });
  expect(challenge).toEqual({ challengeId: expect.any(String), codeLength: 6, resendInSeconds: 60 });
  expect(await stack.mailsTo('unknown@example.com')).toEqual([]);
});

test('a profile changes field by field', async () => {
  const { api } = await createUser(stack);
  const [city] = (await stack.api.places.cities({ q: 'cafayate' })).items;
  await api.accounts.updateProfile({ city });
  expect(await api.accounts.updateProfile({ language: 'es' })).toMatchObject({
    displayName: 'Sofía Ibáñez',
    language: 'es',
    city: { name: 'Cafayate' },
  });
});
