import { type Atom, atom, getDefaultStore } from 'jotai';
import { storage } from './storage';

const PREFIX = 'state/';

export const store = getDefaultStore();

/** A copy of what is stored, read once at launch so that screens never wait for the disk. */
export const snapshotAtom = atom<Record<string, unknown>>({});

export async function loadDeviceState(): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const entries = keys.map(async (key) => [
    key.slice(PREFIX.length),
    JSON.parse((await storage.getItem(key)) ?? 'null'),
  ]);
  store.set(snapshotAtom, Object.fromEntries(await Promise.all(entries)));
}

/** Null removes it. */
export function writeDeviceState(key: string, value: unknown): Promise<void> {
  store.set(snapshotAtom, ({ [key]: _replaced, ...rest }) =>
    value === null ? rest : { ...rest, [key]: value },
  );
  return value === null
    ? storage.removeItem(PREFIX + key)
    : storage.setItem(PREFIX + key, JSON.stringify(value));
}

export interface Stored<Value> {
  atom: Atom<Value | null>;
  get(): Value | null;
  set(value: Value | null): Promise<void>;
}

/** A value that survives restarts and sign-outs. */
export function stored<Value>(key: string): Stored<Value> {
  const valueAtom = atom((get) => (get(snapshotAtom)[key] as Value | undefined) ?? null);
  return { atom: valueAtom, get: () => store.get(valueAtom), set: (value) => writeDeviceState(key, value) };
}
