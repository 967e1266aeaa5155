const ADULT_YEARS = 18;

/** Both are calendar days, `YYYY-MM-DD`. Someone born on 29 February comes of age on 1 March. */
export function isAdult(birthDate: string, today: string): boolean {
  const comingOfAge = `${Number(birthDate.slice(0, 4)) + ADULT_YEARS}${birthDate.slice(4)}`;
  return comingOfAge <= today;
}
