import type { Position } from '@wine/contract';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Null if it is denied or unknown. Without `ask`, no permission dialog is shown. */
export async function locate({ ask }: { ask: boolean }): Promise<Position | null> {
  try {
    const { granted } = await (ask ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync)();
    if (!granted) return null;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
