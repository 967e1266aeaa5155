import type { Position } from '@wine/contract';
import { atom } from 'jotai';

/** Where the person is, once they have allowed it. */
export const hereAtom = atom<Position | null>(null);
