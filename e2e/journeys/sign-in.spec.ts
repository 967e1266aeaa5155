import { buyTickets, createEvent, createOrganizer, createUser } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { confirmCode, passAgeGate, signIn, signOut, startSignUp, submitSignIn } from '../steps/accounts';
import { searchBox } from '../steps/explore';
import { openHub } from '../steps/organizer';
import { button, field, heading, openTab, text } from '../steps/ui';

async function signInWithTicket(page, stack) {
  const user = await createOrganizer(stack);
  const [ticket] = await buyTickets(stack, user, await createEvent(stack, user));
  await signIn(page, user);
  await openTab(page, 'My Tickets');
  await expect(button(page, /Valid$/)).toBeVisible();
  return { user, ticket };
}

function everythingStored(page) {
  return page.evaluate(async () => {
    const finished = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await finished(indexedDB.open('keyval-store'));
    const values = await finished(database.transaction('keyval').objectStore('keyval').getAll());
    return JSON.stringify([values, localStorage, document.cookie]);
  });
}

test('a wrong password and an unreachable server are told apart', async ({ page, context, stack }) => {
  const { email } = await createUser(stack);
  await passAgeGate(page);
  await submitSignIn(page, email, 'not the password');
  await expect(text(page, 'The e-mail or the password is wrong.')).toBeVisible();
  await context.route('**/api/**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await submitSignIn(page, email);
  await expect(text(page, "Can't sign in right now")).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);
});

test('a code can be sent again after 60 s', async ({ page, stack }) => {
  await page.clock.install();
  await passAgeGate(page);
  await startSignUp(page, 'otra-vez@example.com');
  stack.clock.advance({ seconds: 60 });
  await page.clock.fastForward(60_000);
  await button(page, 'Resend code').click();
  await expect(button(page, /^Resend code in/)).toBeDisabled();
  expect(await stack.mailsTo('otra-vez@example.com')).toHaveLength(2);
  await confirmCode(page, stack, 'otra-vez@example.com');
  await expect(searchBox(page)).toBeVisible();
});

test('a reset by code signs in; the other device keeps its tickets and is asked to sign in', async ({
  page,
  newDevice,
  stack,
}) => {
  const { user } = await signInWithTicket(page, stack);
  const other = await newDevice();
  await passAgeGate(other);
  await button(other, 'Forgot your password?').click();
  await expect(heading(other, 'Reset password')).toBeVisible();
  await field(other, 'E-mail').fill(user.email);
  await button(other, 'Send code').click();
  await field(other, 'New password').fill('a new password');
  await confirmCode(other, stack, user.email);
  await expect(searchBox(other)).toBeVisible();

  await page.reload();
  await expect(text(page, 'Your sign-in has expired')).toBeVisible();
  await expect(button(page, /Valid$/)).toBeVisible();

  await button(page, 'Sign in').click();
  await submitSignIn(page, (await createUser(stack)).email);
  await expect(heading(page, 'No tickets yet')).toBeVisible();
  expect(await everythingStored(page)).not.toContain(user.email);
});

test('lost refresh replies and two tabs sign nobody out', async ({ page, context, stack }) => {
  await signIn(page, await createUser(stack));
  stack.clock.advance({ minutes: 11 });
  const [{ name, value, httpOnly }] = await context.cookies();
  expect(httpOnly).toBe(true);
  // The server rotates the token, and the browser never hears of it.
  const lost = await fetch(`${stack.url}/api/auth/refresh`, {
    method: 'POST',
    body: '{}',
    headers: { 'content-type': 'application/json', cookie: `${name}=${value}` },
  });
  expect(lost.headers.get('set-cookie')).not.toContain(value);
  stack.clock.advance({ minutes: 11 });
  await context.route('**/auth/refresh', (route) => route.abort(), { times: 1 });

  await Promise.all(
    [page, await context.newPage()].map(async (tab) => {
      await tab.goto('/');
      await openHub(tab);
      await expect(button(tab, 'Connect payment account')).toBeVisible();
    }),
  );
});

test('signing out offline wipes the device, and ends the session once online', async ({
  page,
  context,
  stack,
}) => {
  const { user, ticket } = await signInWithTicket(page, stack);
  expect(await everythingStored(page)).toContain(ticket.qrPayload);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  await context.setOffline(true);
  await signOut(page);
  const stored = await everythingStored(page);
  for (const secret of [ticket.qrPayload, user.email, user.displayName]) expect(stored).not.toContain(secret);
  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('the profile changes city and language, and mail follows', async ({ page, stack }) => {
  const user = await createUser(stack);
  await signIn(page, user);
  await openTab(page, 'Profile');
  await button(page, /^City/).click();
  await button(page, 'Cafayate Salta').click();
  await expect(button(page, 'City Cafayate')).toBeVisible();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect
    .poll(() => user.api.accounts.me())
    .toMatchObject({ language: 'es', city: { name: 'Cafayate' } });
  await page.reload();
  await expect(heading(page, 'Perfil')).toBeVisible();
});
