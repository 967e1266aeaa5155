import { readFileSync } from 'node:fs';
import { createUser } from '@wine/server/test/builders';
import { parse } from 'csv-parse/sync';
import { expect, test } from '../fixtures';
import { confirmCode, passAgeGate, signIn, startSignUp } from '../steps/accounts';
import { applyCode, payAndSeeTickets, photographTicket, total } from '../steps/buying';
import { scanPicture, verdict } from '../steps/door';
import { addPhotos, addToEvent, connectPaymentAccount, draftEvent, openHub } from '../steps/organizer';
import { button, field, fillIn, heading, text } from '../steps/ui';

test.skip(!process.env.OUTSIDE_FILES, "needs Buenos Aires Data's list of venues, through OUTSIDE_FILES");

const SPANISH_DAYS = ['domingo', 'lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'];
const DAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Reads hours such as "lunes a viernes de 9.30 a 2 - sábado de 11 a 18". */
function shiftsIn(hours) {
  const clock = (time) => `${time.split('.')[0].padStart(2, '0')}:${time.split('.')[1] ?? '00'}`;
  return [...hours.matchAll(/(\S+)(?: a (\S+))? de ([\d.]+) a ([\d.]+)/g)].flatMap(
    ([, first, last = first, open, close]) =>
      DAYS.map((_, day) => ({ day, open: clock(open), close: clock(close) })).slice(
        SPANISH_DAYS.indexOf(first),
        SPANISH_DAYS.indexOf(last) + 1,
      ),
  );
}

test('a real wine bar is published through the editors, sells a ticket and scans it', async ({
  page,
  newDevice,
  stack,
}) => {
  const file = new TextDecoder('windows-1252').decode(
    readFileSync(`${process.env.OUTSIDE_FILES}/data/caba-gastronomia.csv`),
  );
  const row = parse(file, { columns: true, delimiter: ';', relax_quotes: true }).find(
    ({ categoria, horario }) => categoria === 'VINERIA' && horario.includes(' - '),
  );
  const hours = shiftsIn(row.horario);
  expect(hours.some(({ open, close }) => close < open)).toBe(true);

  const owner = await createUser(stack);
  await signIn(page, owner);
  await openHub(page);
  await connectPaymentAccount(page);
  await button(page, 'New venue').click();
  await fillIn(page, {
    Name: row.nombre,
    Address: row.direccion_completa,
    'Neighbourhood or zone': row.barrio,
    Coordinates: `${row.lat};${row.long}`,
  });
  await addPhotos(page);
  for (const { day, open, close } of hours) {
    await button(page, `Add hours: ${DAYS[day]}`).click();
    await field(page, `Opens: ${DAYS[day]}`).fill(open);
    await field(page, `Closes: ${DAYS[day]}`).fill(close);
  }
  await button(page, 'Publish').click();
  await expect(button(page, new RegExp(`^${row.nombre}.*Published`))).toBeVisible();
  const position = { lat: Number(row.lat.replace(',', '.')), lng: Number(row.long.replace(',', '.')) };
  expect((await owner.api.venues.mine({})).items).toMatchObject([
    { name: row.nombre, hours, location: { address: row.direccion_completa, zone: row.barrio, position } },
  ]);

  const event = await draftEvent(page, { Title: 'Cata de la casa' });
  await addToEvent(page, 'New ticket type', { Name: 'General', Price: '15.000', Capacity: '24' });
  await addToEvent(page, 'New discount code', { Code: 'vino20', 'Percent off': '20' });
  await button(page, 'Publish').click();
  await expect(button(page, 'Scan tickets')).toBeVisible();

  const phone = await newDevice();
  await passAgeGate(phone);
  await startSignUp(phone, 'vecina@example.com');
  await confirmCode(phone, stack, 'vecina@example.com');
  await phone.getByRole('searchbox').fill('cata de la casa');
  await phone.getByRole('link', { name: /Cata de la casa/ }).click();
  await expect(text(phone, row.direccion_completa)).toBeVisible();
  await expect(text(phone, '21:30 – 01:00')).toBeVisible();
  await button(phone, 'Buy tickets').click();
  await button(phone, 'Add one: General').click();
  await applyCode(phone, 'VINO20');
  await expect(total(phone)).toHaveText('Total$ 12.000');
  await payAndSeeTickets(phone);
  await expect(heading(phone, 'Cata de la casa')).toBeVisible();
  await phone.context().setOffline(true);

  await scanPicture(page, event, await photographTicket(phone));
  await expect(verdict(page)).toContainText('Valid – checked inInés Ñáñez');
  await page.goto('/organizer');
  await expect(button(page, /^Cata de la casa/)).toContainText('$ 12.000');
});
