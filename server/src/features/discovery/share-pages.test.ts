import { expect, test } from 'vitest';
import { createEvent, createOrganizer, createVenue } from '../../../test/builders';
import { useStack } from '../../../test/use-stack';

const stack = useStack({ webDir: `${import.meta.dirname}/../../../../app/public` });

async function open(path) {
  const response = await fetch(stack.url + path);
  const html = await response.text();
  return {
    status: response.status,
    html,
    data: JSON.parse(html.match(/ld\+json">(.*?)<\/script>/)?.[1] ?? 'null'),
  };
}

test('a link carries title, picture and schema.org data, with markup inert', async () => {
  const organizer = await createOrganizer(stack);
  const title = `</script><img src=x> "Malbec" $& $'`;
  const venue = await createVenue(stack, organizer, { hours: [{ day: 5, open: '19:00', close: '02:00' }] });
  const event = await createEvent(stack, organizer, { title, venueId: venue.id });

  const { html, data } = await open(`/events/${event.id}`);
  expect(html).toContain(
    'og:title" content="&lt;/script&gt;&lt;img src=x&gt; &quot;Malbec&quot; $&amp; $&#39;"',
  );
  expect(html).toContain('<div id="root">');
  expect(html).not.toContain('<img');
  expect(data).toMatchObject({
    '@type': 'Event',
    name: title,
    startDate: event.startsAt,
    location: { name: venue.name },
    offers: { lowPrice: 10_000 },
  });
  expect((await fetch(data.image)).headers.get('content-type')).toBe('image/jpeg');
  expect((await open(`/venues/${venue.id}`)).data).toMatchObject({
    '@type': 'BarOrPub',
    openingHoursSpecification: [{ dayOfWeek: 'Friday' }],
  });
});

test('a draft gives nothing away', async () => {
  const draft = await createEvent(stack, await createOrganizer(stack), { draft: true });
  expect(await open(`/events/${draft.id}`)).toMatchObject({
    status: 404,
    data: null,
    html: expect.not.stringContaining('Malbec'),
  });
});
