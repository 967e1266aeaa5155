import { shortcutDays } from './search-state';

test.each([
  ['2027-03-11T23:30', '2027-03-11', '2027-03-12', '2027-03-14'],
  ['2027-03-13T00:10', '2027-03-13', '2027-03-13', '2027-03-14'],
  ['2027-03-14T22:00', '2027-03-14', '2027-03-14', '2027-03-14'],
  ['2027-03-15T09:00', '2027-03-15', '2027-03-19', '2027-03-21'],
])('at %s in Buenos Aires, today is %s and the weekend is %s to %s', (now, today, from, to) => {
  expect(shortcutDays(Date.parse(`${now}:00-03:00`), '-03:00')).toEqual({
    today: { from: today, to: today },
    weekend: { from, to },
  });
});
