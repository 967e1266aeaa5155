import type { Language } from '@wine/contract';
import { accounts } from './accounts';
import { buying, events, tickets } from './attendee';
import { common, errors, problems } from './common';
import { explore, following } from './discovery';
import { door, editor, organizer } from './organizer';

/** Each entry is `[Spanish, English]`, so neither language can lack one. */
const areas = {
  common,
  errors,
  problems,
  accounts,
  events,
  buying,
  tickets,
  organizer,
  editor,
  door,
  explore,
  following,
};

type Catalogue = {
  [Area in keyof typeof areas]: {
    [Key in keyof (typeof areas)[Area]]: (typeof areas)[Area][Key] extends readonly [string, infer English]
      ? English
      : never;
  };
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

export function catalogueIn(language: Language): Catalogue {
  const pick = (entries: Record<string, readonly [string, string]>): Record<string, string> =>
    Object.fromEntries(Object.entries(entries).map(([key, [es, en]]) => [key, { es, en }[language]]));
  return Object.fromEntries(
    Object.entries(areas).map(([area, entries]) => [area, pick(entries)]),
  ) as Catalogue;
}
