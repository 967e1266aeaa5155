import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** A browser may refuse, as in battery saver; the screen then works as usual. */
export function useScreenAwake(): void {
  const tag = useId();
  useEffect(() => {
    const activated = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag]);
}
