import { backstage, followReturnPage, phone } from './phone';

async function atTheDoor() {
  const organizer = await backstage.createUser(true);
  const [event, otherEvent] = [
    await backstage.createEvent(organizer.email),
    await backstage.createEvent(organizer.email),
  ];
  const tickets = await backstage.buyTickets(organizer.email, event, 2);
  const [foreign] = await backstage.buyTickets(organizer.email, otherEvent, 1);
  await phone.signIn(organizer);
  await phone.launch(`/door/${event.id}`);
  return { event, tickets, foreign };
}

async function show(data) {
  await phone.fire(await phone.find('camera'), 'barcodeScanned', { data });
}

test('link an account and publish, with the system pickers, the gallery and the map', async () => {
  const user = await backstage.createUser(false);
  mockDevice.photoBytes = new Uint8Array(await backstage.picture());
  mockDevice.browse = async (url) => followReturnPage((await backstage.authorize(url)).redirectUrl);
  await phone.signIn(user);
  await phone.press('Profile', 'tab');
  await phone.press(/^Organizer hub/);
  await phone.press('Connect payment account');
  await phone.press('Continue');
  await phone.press('New event');
  await phone.type({ Title: 'Cabernet franc' });
  await phone.press('Gallery');
  await phone.see('Cover');
  for (const [label, moment] of [
    ['Starts', '2099-03-13T21:30:00Z'],
    ['Ends', '2099-03-14T01:00:00Z'],
  ]) {
    await phone.pick(`${label}, day`, moment);
    await phone.pick(`${label}, time`, moment);
  }
  await phone.fire(phone.screen.getByLabelText('Map'), 'press', {
    nativeEvent: { coordinate: { latitude: -32.9, longitude: -68.8 } },
  });
  await phone.press('Publish');
  await phone.see('Scan tickets');

  const [{ id }] = (await backstage.callAs(user.email, 'sales', 'events', {})).items;
  expect(await backstage.callAs(user.email, 'discovery', 'event', { id })).toMatchObject({
    startsAt: '2099-03-13T21:30:00-03:00',
    endsAt: '2099-03-14T01:00:00-03:00',
    location: { position: { lat: -32.9, lng: -68.8 } },
  });
  expect((await backstage.callAs(user.email, 'sellers', 'account')).linked).toBe(true);
});

test('scans are red, green, red, green with no tap between, and amber after a restart', async () => {
  const { event, tickets, foreign } = await atTheDoor();
  for (const [code, words] of [
    ['https://example.com/carta', 'Not for this event / invalid'],
    [tickets[0].qrPayload, 'Valid – checked in'],
    [foreign.qrPayload, 'Not for this event / invalid'],
    [tickets[1].qrPayload, 'Valid – checked in'],
  ]) {
    await show(code);
    await show(code);
    await phone.see(words);
  }
  await phone.launch(`/door/${event.id}`);
  await show(tickets[0].qrPayload);
  await phone.see(/^Already used at \d\d:\d\d$/);
  expect(mockDevice.buzzes).toEqual(['error', 'success', 'error', 'success', 'warning']);
});

test('a denied camera offers the settings, and the short code still admits once there is a signal', async () => {
  mockDevice.allowsCamera = false;
  const { tickets } = await atTheDoor();
  await phone.press('Open settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  await phone.setOnline(false);
  await phone.type({ 'Ticket code': tickets[0].shortCode });
  await phone.press('Check in');
  await phone.see('Not checked');
  await phone.setOnline(true);
  await phone.press('Check in');
  await phone.see('Valid – checked in');
});
