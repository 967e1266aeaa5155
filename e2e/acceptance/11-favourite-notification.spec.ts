import {
  createEvent,
  createOrganizer,
  createUser,
  createVenue,
  registerPhone,
} from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { draftEvent, openHub } from '../steps/organizer';
import { button, heading, openTab } from '../steps/ui';

test("a follower's phone gets a push within a minute of publishing, and the inbox has it too", async ({
  page,
  newDevice,
  stack,
}) => {
  const [organizer, user] = [await createOrganizer(stack), await createUser(stack)];
  const venue = await createVenue(stack, organizer);
  const token = await registerPhone(user);
  const pushes = () => stack.expoPush.delivered.filter(({ to }) => to === token);
  await signIn(page, user);
  await page.goto(`/venues/${venue.id}`);
  await button(page, 'Add to favourites').click();
  await expect(button(page, 'In your favourites')).toBeVisible();

  const office = await newDevice();
  await signIn(office, organizer);
  await openHub(office);
  const event = await draftEvent(office, { Title: 'Criollas' });
  await button(office, 'Publish').click();
  await expect
    .poll(pushes, { timeout: 60_000 })
    .toMatchObject([
      { title: 'New at Cava del Pasaje', data: { type: 'new_event', eventId: event.id, venueId: venue.id } },
    ]);

  await page.goto('/');
  await button(page, 'Notifications, some unread').click();
  await button(page, /^New at Cava del Pasaje/).click();
  await expect(heading(page, 'Criollas')).toBeVisible();

  await page.goto('/');
  await expect(button(page, 'Notifications')).toBeVisible();
  await openTab(page, 'Favourites');
  await page.getByRole('switch', { checked: true }).click();
  await expect
    .poll(async () => (await user.api.favourites.list({})).items)
    .toMatchObject([{ notify: false }]);
  await createEvent(stack, organizer, { venueId: venue.id });
  await stack.catchUp();
  expect(pushes()).toHaveLength(1);
});
