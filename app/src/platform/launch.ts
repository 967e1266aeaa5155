import { wipeOtherUsers } from './account';
import { restoreQueryCache } from './api/query-cache';
import { sendSignOut } from './api/session';
import { loadDeviceState } from './device-state';
import { host } from './host';
import { startI18n } from './i18n';
import { watchNetwork } from './network';

/** Everything before the first screen. None of it waits for the network. */
export async function launch(): Promise<void> {
  host.start();
  await loadDeviceState();
  await Promise.all([wipeOtherUsers(), restoreQueryCache(), startI18n()]);
  await watchNetwork(() => void sendSignOut());
}
