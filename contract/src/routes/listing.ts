import * as v from 'valibot';
import { line, Position } from '../fields';
import { limits } from '../limits';

/** Where a venue or an event is. A draft may leave any of it empty. */
export const Location = v.object({
  address: line(limits.addressLength),
  city: line(limits.nameLength),
  zone: line(limits.nameLength),
  position: v.nullable(Position),
});
export type Location = v.InferOutput<typeof Location>;
