import * as v from 'valibot';
import { parseCoordinates, TypedCount } from './typed-values';

test.each([
  '-34.5887, -58.4321',
  '-34,5887;-58,4321',
  '(−34.5887 −58.4321)',
  '-34,5887, -58,4321',
  '-34.5887,-58.4321\n',
])('%j is in Palermo', (typed) => {
  expect(parseCoordinates(typed)).toEqual({ lat: -34.5887, lng: -58.4321 });
});

test.each(['-34.5887', '34.5887 S, 58.4321 W', '-134.5, -58.4', '-34, -58'])(
  '%j is refused rather than guessed',
  (typed) => {
    expect(parseCoordinates(typed)).toBeNull();
  },
);

test('counts are read the Argentine way', () => {
  expect(
    ['1.200', ' 20 %', '', '1.5', '2,5'].map((typed) => v.parse(v.fallback(TypedCount, -1), typed)),
  ).toEqual([1200, 20, null, -1, -1]);
});
