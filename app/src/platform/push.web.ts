import type { Push } from './push';

export const push: Push = {
  permission: async () => 'none',
  token: () => Promise.reject(new Error('A browser has no push token.')),
  listen: () => () => {},
};
