import { accounts } from './001-accounts';
import { listings } from './002-listings';
import { sales } from './003-sales';
import { discovery } from './004-discovery';

/** Each is a list of statements, valid on PostgreSQL 15, run in the order of their names. */
export const migrations: Record<string, string[]> = {
  '001-accounts': accounts,
  '002-listings': listings,
  '003-sales': sales,
  '004-discovery': discovery,
};
