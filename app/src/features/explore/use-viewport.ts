import type { Bounds } from '@wine/contract';
import { useEffect, useMemo, useState } from 'react';
import { personal } from '@/platform/account';
import { useOnline } from '@/platform/network';
import { around } from '@/ui/map';
import { homeCity } from '../places/home-city';
import { CITY_VIEW, snap } from './search-state';

/** The last area that was searched with a connection, and so the one whose results are cached. */
const lastSearched = personal<Bounds>('last-searched-area');

interface Viewport {
  /** Where the map was last told to go. */
  focus: Bounds;
  /** The area to search. Offline it stays put, so that panning keeps the cached results on screen. */
  visible: Bounds;
  /** What the map last showed, exactly. */
  lastSeen: Bounds;
  show(bounds: Bounds): void;
  onMove(bounds: Bounds): void;
}

export function useViewport(): Viewport {
  const isOnline = useOnline();
  const [focus, setFocus] = useState(
    () => (!isOnline && lastSearched.get()) || around(homeCity(), CITY_VIEW),
  );
  const [lastSeen, onMove] = useState(focus);
  const current = useMemo(() => snap(lastSeen), [lastSeen]);
  useEffect(() => {
    if (isOnline) void lastSearched.writer()(current);
  }, [isOnline, current]);
  return {
    focus,
    visible: (!isOnline && lastSearched.get()) || current,
    lastSeen,
    onMove,
    show(bounds) {
      setFocus({ ...bounds });
      onMove(bounds);
    },
  };
}
