import { beforeAll, expect, test } from 'vitest';
import { createEvent, createOrganizer, createPhoto, createVenue, PALERMO } from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();
let owner;
beforeAll(async () => {
  owner = await createOrganizer(stack);
});
const nowhere = { ...PALERMO, position: null };

test('a draft may be empty, but publishing needs a name, a pin and a photo, and so does every later edit', async () => {
  const empty = { name: ' ', location: nowhere, photos: [] };
  const refused = {
    code: 'NOT_PUBLISHABLE',
    data: { fields: { name: 'required', 'location.position': 'pin_required', photos: 'photo_required' } },
  };
  await expect(
    owner.api.venues.publish(await createVenue(stack, owner, { ...empty, draft: true })),
  ).rejects.toMatchObject(refused);
  const venue = await createVenue(stack, owner);
  await expect(owner.api.venues.save({ ...venue, ...empty })).rejects.toMatchObject(refused);
  expect(await owner.api.venues.get({ id: venue.id })).toEqual(venue);
});

test('split shifts, closing after midnight and the order of photos are kept', async () => {
  const hours = [
    { day: 5, open: '11:00', close: '15:00' },
    { day: 5, open: '19:30', close: '02:00' },
  ];
  const photos = [await createPhoto(stack, owner), await createPhoto(stack, owner)];
  const venue = await createVenue(stack, owner, { hours, photos });
  await owner.api.venues.save({ ...venue, photos: photos.toReversed() });
  expect(await owner.api.venues.get({ id: venue.id })).toMatchObject({
    hours,
    photos: photos.toReversed(),
    status: 'published',
  });
});

test("nobody else reads or changes a venue, holds an event there, or uses its owner's photos", async () => {
  const venue = await createVenue(stack, owner);
  const stranger = await createOrganizer(stack);
  for (const action of ['save', 'get', 'publish', 'unpublish', 'remove']) {
    expect(await outcome(stranger.api.venues[action](action === 'save' ? venue : { id: venue.id }))).toBe(
      'NOT_FOUND',
    );
  }
  await expect(createEvent(stack, stranger, { venueId: venue.id })).rejects.toMatchObject({
    data: { fields: { venueId: 'invalid' } },
  });
  await expect(createVenue(stack, stranger, { photos: venue.photos })).rejects.toMatchObject({
    data: { fields: { photos: 'invalid' } },
  });
  expect((await stranger.api.venues.mine({})).items).toEqual([]);
});

test("an event takes its venue's address, follows it, and keeps it from going away", async () => {
  const venue = await createVenue(stack, owner);
  const { id, location } = await createEvent(stack, owner, { venueId: venue.id, location: nowhere });
  expect(location).toEqual(PALERMO);
  await owner.api.venues.save({ ...venue, location: { ...PALERMO, address: 'Thames 1700' } });
  await stack.catchUp();
  expect((await stack.api.discovery.event({ id })).location.address).toBe('Thames 1700');
  expect(await outcome(owner.api.venues.unpublish(venue))).toBe('VENUE_IN_USE');
  expect(await outcome(owner.api.venues.remove({ id: venue.id }))).toBe('VENUE_IN_USE');
  await owner.api.events.remove({ id });
  expect(await outcome(owner.api.venues.remove({ id: venue.id }))).toBe('OK');
});

test('an event at a draft venue cannot be published', async () => {
  const venue = await createVenue(stack, owner, { draft: true });
  await expect(createEvent(stack, owner, { venueId: venue.id })).rejects.toMatchObject({
    data: { fields: { venueId: 'venue_not_published' } },
  });
});
