import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'refresh-token';

export interface RefreshTokenStore {
  useCookie: boolean;
  read(): Promise<string | undefined>;
  write(token: string | null): Promise<void>;
}

export const refreshTokenStore: RefreshTokenStore = {
  useCookie: false,
  read: async () => (await getItemAsync(KEY)) ?? undefined,
  write: (token) =>
    token
      ? setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })
      : deleteItemAsync(KEY),
};
