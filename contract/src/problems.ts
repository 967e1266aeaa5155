/** What can be wrong with one field. Schemas use these as their messages; the app words them. */
export const problems = [
  'required',
  'invalid',
  'too_long',
  'too_many',
  'too_small',
  'too_large',
  'repeated',
  'invalid_email',
  'invalid_date',
  'invalid_amount',
  'invalid_number',
  'invalid_code',
  'password_too_short',
  'photo_required',
  'pin_required',
  'venue_not_published',
  'ends_before_start',
  'in_the_past',
  'below_minimum_charge',
  'below_taken',
] as const;

export type Problem = (typeof problems)[number];

/** A schema's own wording, as for a wrong type, becomes `invalid`. */
export function toProblem(message: string | undefined): Problem {
  return problems.find((problem) => problem === message) ?? 'invalid';
}
