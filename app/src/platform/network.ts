import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Queries refetch when the connection returns and when the app comes back to the front. */
export async function watchNetwork(onReconnect: () => void): Promise<void> {
  // Its default probe calls Google; our own requests tell whether the server is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
    if (isConnected) onReconnect();
  });
  // The first screen must already know.
  onlineManager.setOnline((await NetInfo.fetch()).isConnected !== false);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
