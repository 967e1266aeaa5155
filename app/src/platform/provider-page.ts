import { APP_SCHEME, type ReturnTo } from '@wine/contract';
import { openAuthSessionAsync } from 'expo-web-browser';

export interface ProviderPage {
  returnTo: ReturnTo;
  /** Resolves when the in-app browser closes, with the return address's query if it came back by one. */
  open(url: string): Promise<Record<string, string> | null>;
  /** While it is, the return address belongs to `open`, not to the router. */
  isOpen: boolean;
}

export const providerPage: ProviderPage = {
  returnTo: 'app',
  isOpen: false,
  async open(url) {
    providerPage.isOpen = true;
    try {
      const result = await openAuthSessionAsync(url, `${APP_SCHEME}://`);
      return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
    } finally {
      providerPage.isOpen = false;
    }
  },
};
