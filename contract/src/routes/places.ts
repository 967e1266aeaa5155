import * as v from 'valibot';
import { line, Position, requiredLine } from '../fields';
import { limits } from '../limits';
import { openRoute } from '../route';

export const City = v.object(
  { name: requiredLine(limits.nameLength), province: line(limits.nameLength), ...Position.entries },
  'required',
);
export type City = v.InferOutput<typeof City>;

export const places = {
  cities: openRoute('GET', '/cities', 'The 20 cities that best match a name; with none, the main ones')
    .input(v.object({ q: v.optional(line(limits.nameLength), '') }))
    .output(v.object({ items: v.array(City) })),
};
