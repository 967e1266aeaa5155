import { useEffect, useReducer } from 'react';

/** Whole seconds until a moment of the device's clock, redrawn as they pass. */
export function useCountdown(endsAt: number): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const seconds = Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
  const isRunning = seconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(redraw, 500);
    return () => clearInterval(timer);
  }, [isRunning]);
  return seconds;
}
