import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from './storage';

export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: () => keys<string>(),
};
