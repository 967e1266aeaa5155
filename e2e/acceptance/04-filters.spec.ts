import { createEvent, createOrganizer, createUser, createVenue } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { filterBy, results, searchBox, somewhere } from '../steps/explore';
import { button, heading } from '../steps/ui';

test('courses in a zone are only those, and an impossible filter shows "No results"', async ({
  page,
  stack,
}) => {
  const organizer = await createOrganizer(stack);
  const sanTelmo = somewhere('Buenos Aires', 'San Telmo', -34.62, -58.372);
  await createEvent(stack, organizer, { title: 'Curso del sur', type: 'course', location: sanTelmo });
  await createEvent(stack, organizer, { title: 'Cata de semillón', location: sanTelmo });
  await createEvent(stack, organizer, { title: 'Curso del norte', type: 'course' });
  await createVenue(stack, organizer, { location: sanTelmo });
  await signIn(page, await createUser(stack));

  await filterBy(page, { area: 'San Telmo', types: ['Course'] });
  await expect(results(page)).toHaveText([/Curso del sur/]);
  await button(page, 'Map').click();
  await expect(button(page, /^\d+ (event|venue)/)).toHaveAccessibleName('1 event, Curso del sur');

  await filterBy(page, { day: '2098-01-01' });
  await expect(heading(page, 'No results')).toBeVisible();
  await button(page, 'Clear filters').click();
  await searchBox(page).fill('SEMILLNO');
  await expect(results(page)).toHaveText([/Cata de semillón/]);
});
