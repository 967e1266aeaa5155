import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createUser, PASSWORD, signUpInput } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { outcome, tally, useStack } from '../../../test/use-stack';

const stack = useStack();
const otherThan = (code) => code.replace(/\d$/, (digit) => (Number(digit) + 1) % 10);

async function start(overrides) {
  const input = signUpInput(overrides);
  const challenge = await stack.api.accounts.signUp(input);
  return { ...input, ...challenge, code: await stack.codeFor(input.email.trim().toLowerCase()) };
}

test('the mailed code signs the user in, however address and code were typed', async () => {
  const { challengeId, code } = await start({
    email: '  Sofia.Ibanez@Example.COM ',
    displayName: ' Sofía   Ibáñez ',
  });
  expect(code).toMatch(/^\d{6}$/);
  const session = await stack.api.accounts.confirm({
    challengeId,
    code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
  });
  expect(await createClient(stack.url, async () => session.accessToken).accounts.me()).toEqual({
    id: session.user.id,
    email: 'sofia.ibanez@example.com',
    displayName: 'Sofía Ibáñez',
    birthDate: '1990-05-17',
    city: expect.objectContaining({ name: 'Buenos Aires' }),
    language: 'en',
  });
});

test('the server refuses someone a day short of 18, and takes them on their birthday', async () => {
  const bornOn = (days) => {
    const day = new Date(stack.ctx.clock.today());
    day.setUTCFullYear(day.getUTCFullYear() - 18, day.getUTCMonth(), day.getUTCDate() + days);
    return day.toISOString().slice(0, 10);
  };
  expect(await outcome(start({ birthDate: bornOn(1) }))).toBe('UNDERAGE');
  expect(await outcome(start({ birthDate: bornOn(-1) }))).toBe('OK');
});

test('bad fields are each named', async () => {
  const input = signUpInput({
    email: 'sofia@',
    password: 'corta',
    birthDate: '1990-02-30',
    displayName: 'a\0b',
    city: undefined,
  });
  await expect(stack.api.accounts.signUp(input)).rejects.toMatchObject({
    code: 'INVALID_INPUT',
    data: {
      fields: {
        email: 'invalid_email',
        password: 'password_too_short',
        birthDate: 'invalid_date',
        displayName: 'invalid',
        city: 'required',
      },
    },
  });
});

test('neither the password nor the code is stored readable, not even in a job', async () => {
  const { challengeId, code } = await start();
  const { rows } = await sql`
    select row::text from email_challenges row where id = ${challengeId}
    union all select data::text from pgboss.job where data ->> 'challengeId' = ${challengeId}`.execute(
    stack.ctx.db,
  );
  const stored = JSON.stringify(rows);
  expect(rows).toHaveLength(2);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|${PASSWORD}`));
});

test('a code allows five tries, also in parallel', async () => {
  const { challengeId, code } = await start();
  const guesses = Array.from({ length: 12 }, () =>
    stack.api.accounts.confirm({ challengeId, code: otherThan(code) }),
  );
  expect(await tally(guesses)).toEqual({ WRONG_EMAIL_CODE: 5, EMAIL_CODE_EXPIRED: 7 });
  expect(await outcome(stack.api.accounts.confirm({ challengeId, code }))).toBe('EMAIL_CODE_EXPIRED');
});

test('a code lasts ten minutes, and a new one can be had each 60 s', async () => {
  const { challengeId, code, email } = await start();
  stack.clock.advance({ seconds: 30 });
  expect(await outcome(stack.api.accounts.resend({ challengeId }))).toBe('RESEND_TOO_SOON');
  stack.clock.advance({ minutes: 10 });
  expect(await outcome(stack.api.accounts.confirm({ challengeId, code }))).toBe('EMAIL_CODE_EXPIRED');
  expect(await tally([1, 2, 3].map(() => stack.api.accounts.resend({ challengeId })))).toEqual({
    OK: 1,
    RESEND_TOO_SOON: 2,
  });
  expect(await outcome(stack.api.accounts.confirm({ challengeId, code: await stack.codeFor(email) }))).toBe(
    'OK',
  );
});

test('a confirmation whose reply was lost can be repeated, but only briefly', async () => {
  const answer = await start();
  const first = await stack.api.accounts.confirm(answer);
  expect((await stack.api.accounts.confirm(answer)).user.id).toBe(first.user.id);
  stack.clock.advance({ minutes: 2 });
  expect(await outcome(stack.api.accounts.confirm(answer))).toBe('EMAIL_CODE_EXPIRED');
});

test('signing up with a taken address answers the same, and only its owner is told', async () => {
  const { email } = await createUser(stack);
  const taken = await start({ email, password: 'another password' });
  const free = await start();
  expect([taken.codeLength, taken.resendInSeconds]).toEqual([free.codeLength, free.resendInSeconds]);
  expect(taken.code).toBe('');
  expect((await stack.mailsTo(email)).at(-1).subject).toBe('You already have an account');
  expect(await outcome(stack.api.accounts.confirm({ ...taken, code: '000000' }))).toBe('WRONG_EMAIL_CODE');
  expect(await outcome(stack.api.accounts.signIn({ email, password: PASSWORD }))).toBe('OK');
});

test("starting a sign-up with another person's address gains nothing, before or after theirs", async () => {
  const before = await start({ password: 'the impostor', displayName: 'Impostor' });
  const { email } = before;
  const owner = await start({ email });
  const after = await start({ email, password: 'the impostor', displayName: 'Impostor' });
  const { user } = await stack.api.accounts.confirm(owner);
  expect(user.displayName).toBe('Sofía Ibáñez');
  for (const impostor of [before, after])
    expect(await outcome(stack.api.accounts.confirm(impostor))).toBe('WRONG_EMAIL_CODE');
  expect(await outcome(stack.api.accounts.signIn({ email, password: 'the impostor' }))).toBe(
    'WRONG_CREDENTIALS',
  );
});

test('an address that is sent many codes gets longer ones, and cannot be flooded', async () => {
  const { email } = await start();
  expect(await tally(Array.from({ length: 7 }, () => start({ email })))).toEqual({
    OK: 5,
    TOO_MANY_ATTEMPTS: 2,
  });
  stack.clock.advance({ minutes: 15 });
  for (let count = 0; count < 4; count++) expect((await start({ email })).codeLength).toBe(6);
  const long = await start({ email });
  expect([long.codeLength, long.code.length]).toEqual([12, 12]);
  expect(await outcome(stack.api.accounts.confirm(long))).toBe('OK');
});

test('mail is in the language chosen at sign-up', async () => {
  const { email } = await start({ language: 'es' });
  expect((await stack.mailsTo(email))[0].subject).toBe('Confirmá tu cuenta');
});
