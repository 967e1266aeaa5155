import { backstage, phone } from './phone';

/** A venue somewhere of its own in Patagonia, and a user who has it on screen. */
async function atAVenue() {
  const position = { lat: -40 - Math.random() * 10, lng: -66 - Math.random() * 5 };
  const [organizer, user] = [await backstage.createUser(true), await backstage.createUser(false)];
  const venue = await backstage.createVenue(organizer.email, {
    location: { address: 'Ruta 3', city: 'Trelew', zone: '', position },
  });
  await phone.signIn(user);
  return {
    position,
    venue,
    publish: (title) => backstage.createEvent(organizer.email, { title, venueId: venue.id }),
  };
}

test('the map opens on the city, goes near me once allowed, and a pin leads through its card to the event', async () => {
  const { position, publish } = await atAVenue();
  await publish('Pinot del sur');
  await phone.press('Near me');
  await phone.see('Without your location, this is Buenos Aires.');
  expect(mockDevice.mapRegion.latitude).toBeCloseTo(-34.61, 1);

  mockDevice.coords = { latitude: position.lat + 0.01, longitude: position.lng };
  await phone.press('Near me');
  await phone.until(() => phone.screen.getByLabelText('1 event, 1 venue'));
  expect(mockDevice.mapRegion.latitude).toBeCloseTo(position.lat, 1);
  await phone.fire(phone.screen.getByLabelText('1 event, 1 venue'), 'press');
  await phone.see(/Tasting.*1,1 km/);
  await phone.press(/Pinot del sur/, 'link');
  await phone.see('Buy tickets');
});

test('following registers for pushes, a tap opens the event from a cold start, and signing out stops them', async () => {
  const { venue, publish } = await atAVenue();
  await phone.launch(`/venues/${venue.id}`);
  await phone.press('Add to favourites');
  await phone.until(async () => expect(await backstage.isRegistered(mockDevice.pushToken)).toBe(true));
  expect(mockDevice.channels).toEqual(require('react-native').Platform.OS === 'android' ? ['default'] : []);

  await publish('Merlot de Río Negro');
  [mockDevice.tapped] = await backstage.pushesTo(mockDevice.pushToken);
  await phone.launch();
  await phone.see('Buy tickets');
  expect(phone.screen.getByRole('heading', { name: 'Merlot de Río Negro' })).toBeTruthy();

  await phone.launch('/profile');
  await phone.signOut();
  await phone.until(async () => expect(await backstage.isRegistered(mockDevice.pushToken)).toBe(false));
});

test('with notifications denied, the toggles become a hint', async () => {
  mockDevice.answerToPushes = 'denied';
  const { venue } = await atAVenue();
  await phone.launch(`/venues/${venue.id}`);
  await phone.press('Add to favourites');
  await phone.see('In your favourites');
  await phone.launch('/favourites');
  await phone.see('Notifications are off');
  await phone.see(venue.name);
  expect(phone.screen.queryByRole('switch')).toBeNull();
  expect(await backstage.isRegistered(mockDevice.pushToken)).toBe(false);
});
