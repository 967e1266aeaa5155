import type { RefreshTokenStore } from './refresh-token';

/** The browser keeps it in an httpOnly cookie, out of any script's reach. */
export const refreshTokenStore: RefreshTokenStore = {
  useCookie: true,
  read: async () => undefined,
  write: async () => {},
};
