import { backstage, followReturnPage, phone } from './phone';

async function eventOnSale(options = {}) {
  return backstage.createEvent((await backstage.createUser(true)).email, options);
}

test('the under-18 block survives a restart', async () => {
  await phone.launch();
  await phone.passAgeGate(`${new Date().getFullYear() - 17}-01-01`);
  await phone.see('You must be 18 or over');
  await phone.launch('/sign-up');
  await phone.see('You must be 18 or over');
  expect(phone.screen.queryByLabelText('Password')).toBeNull();
});

test('sign up, pay with a code, and show the ticket after a restart with no network', async () => {
  const title = `Cata ${Math.random()}`;
  await eventOnSale({ title, codes: [{}], startsAt: new Date(Date.now() + 3_600_000).toISOString() });
  const email = `${Math.random()}@example.com`;
  await phone.launch();
  await phone.passAgeGate();
  await phone.press('Sign up');
  await phone.press('City');
  await phone.press(/^Rosario/);
  await phone.type({ Name: 'Inés Ñáñez', 'E-mail': email, Password: 'malbec de altura' });
  await phone.press('Send code');
  await phone.see('Check your e-mail');

  await phone.launch();
  await phone.type({ Code: await backstage.codeFor(email) });
  await phone.press('Confirm');
  await phone.type({ 'Search events and venues': title });
  await phone.press(new RegExp(title), 'link');
  await phone.press('Buy tickets');
  await phone.press('Add one: General');
  await phone.type({ 'Discount code': 'vino20' });
  await phone.press('Apply');
  await phone.see('$ 8.000');
  await phone.press('Checkout');
  mockDevice.browse = async (url) => followReturnPage((await backstage.pay(url, 'rejected')).redirectUrl);
  await phone.press('Pay with Mercado Pago');
  await phone.see('Failed');
  // This time the buyer closes the browser by hand, and no webhook comes.
  mockDevice.browse = (url) =>
    backstage.pay(url, 'approved', { notify: false }).then(() => ({ type: 'cancel' }));
  await phone.press('Try again');
  await phone.see('Success');
  await phone.press('See my tickets');
  await phone.see('Valid');
  expect([...mockDevice.keychain.keys()]).toEqual(['refresh-token']);

  mockDevice.isOnline = false;
  await phone.launch();
  await phone.press('My Tickets', 'tab');
  await phone.press(/Valid$/);
  await phone.see('Inés Ñáñez');
  expect(phone.screen.getByRole('img', { name: 'Ticket QR code' })).toBeTruthy();
  expect(mockDevice.keptAwake.size).toBe(1);
});

test('a restart keeps the sign-in, and signing out leaves nothing behind', async () => {
  const buyer = await backstage.createUser(false);
  await phone.signIn(buyer);
  const [ticket] = await backstage.buyTickets(buyer.email, await eventOnSale(), 1);
  const stored = () =>
    JSON.stringify(mockDevice.openDatabase('ExpoSQLiteStorage').all('select * from storage'));

  await phone.launch('/tickets');
  await phone.see('Valid');
  expect(stored()).toContain(ticket.qrPayload);
  await phone.press('Profile', 'tab');
  await phone.signOut();
  await phone.until(() => expect(mockDevice.keychain.size).toBe(0));
  expect(stored()).not.toMatch(new RegExp(`${ticket.id}|${buyer.email}`));
});

test('a phone set to Spanish, or to a third language, starts in Spanish', async () => {
  mockDevice.language = 'pt';
  await phone.launch();
  expect(await phone.see('Fecha de nacimiento')).toBeTruthy();
});
