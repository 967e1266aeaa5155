import type { User } from '@wine/contract';
import { type Atom, atom, useAtomValue } from 'jotai';
import { snapshotAtom, store, stored, writeDeviceState } from './device-state';

interface Account {
  user: User;
  sessionId: string;
  /** The server ended the sign-in. The user, and what is stored for them, stay. */
  expired: boolean;
}

/** Whose device this is, known with no network. */
export const account = stored<Account>('account');

export function useAccount(): Account | null {
  return useAtomValue(account.atom);
}

export function useIsSignedIn(): boolean {
  return useAccount()?.expired === false;
}

const VISITOR = 'visitor';
const ownerAtom = atom((get) => get(account.atom)?.user.id ?? VISITOR);

interface Personal<Value> {
  atom: Atom<Value | null>;
  get(): Value | null;
  /** Take the writer before a request: it does nothing if the user has changed by the time of the reply. */
  writer(): (value: Value | null) => Promise<void>;
}

/** A value that survives restarts, and is wiped on sign-out or when another user signs in. */
export function personal<Value>(name: string): Personal<Value> {
  const valueAtom = atom(
    (get) => (get(snapshotAtom)[`user/${get(ownerAtom)}/${name}`] as Value | undefined) ?? null,
  );
  return {
    atom: valueAtom,
    get: () => store.get(valueAtom),
    writer() {
      const owner = store.get(ownerAtom);
      return async (value) => {
        if (owner === store.get(ownerAtom)) await writeDeviceState(`user/${owner}/${name}`, value);
      };
    },
  };
}

/** Also runs at launch, which finishes a wipe that a crash cut short. What a visitor had begun passes to the user. */
export async function wipeOtherUsers(): Promise<void> {
  const owner = store.get(ownerAtom);
  const writes = Object.entries(store.get(snapshotAtom)).flatMap(([key, value]) => {
    const [scope, keyOwner, name] = key.split('/');
    if (scope !== 'user' || keyOwner === owner) return [];
    return [
      writeDeviceState(key, null),
      keyOwner === VISITOR && writeDeviceState(`user/${owner}/${name}`, value),
    ];
  });
  await Promise.all(writes);
}
