import type { ScanResult } from '@wine/contract';
import { useRef, useState } from 'react';
import { api } from '@/platform/api/client';
import { buzz } from '@/platform/haptics';
import { newId } from '@/platform/ids';

/** A code counts again only after it has been out of the camera's sight for this long. */
const OUT_OF_SIGHT_MS = 2500;

export type Outcome = ScanResult | { verdict: 'unchecked'; error: unknown };

const buzzes = { valid: 'Success', used: 'Warning', invalid: 'Error', unchecked: 'Error' } as const;

interface Door {
  outcome: Outcome | null;
  isBusy: boolean;
  /** Resolves to whether the server answered. */
  check(code: string): Promise<boolean>;
  /** For every frame in which the camera sees a code. */
  see(code: string): void;
  dismiss(): void;
}

export function useDoor(eventId: string): Door {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isBusy, setBusy] = useState(false);
  const door = useRef({
    isBusy: false,
    lastSeen: new Map<string, number>(),
    unanswered: new Map<string, string>(),
  }).current;

  async function check(code: string): Promise<boolean> {
    // A scan whose reply was lost goes again under the same id, so that it is not "already used" by itself.
    const id = door.unanswered.get(code) ?? newId();
    door.unanswered.set(code, id);
    door.isBusy = true;
    setBusy(true);
    setOutcome(null);
    const result = await api.door
      .scan({ eventId, id, code })
      .catch((error: unknown) => ({ verdict: 'unchecked' as const, error }));
    if (result.verdict !== 'unchecked') door.unanswered.delete(code);
    door.isBusy = false;
    setBusy(false);
    setOutcome(result);
    buzz(buzzes[result.verdict]);
    return result.verdict !== 'unchecked';
  }

  function see(code: string): void {
    const isHeld = Date.now() - (door.lastSeen.get(code) ?? 0) < OUT_OF_SIGHT_MS;
    if (!isHeld && door.isBusy) return;
    door.lastSeen.set(code, Date.now());
    if (!isHeld) void check(code);
  }

  return { outcome, isBusy, check, see, dismiss: () => setOutcome(null) };
}
