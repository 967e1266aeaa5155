import type { ProviderPage } from './provider-page';

/** In the same tab, since popups get blocked. It resolves only if the Back button restores this page. */
export const providerPage: ProviderPage = {
  returnTo: 'web',
  isOpen: false,
  open: (url) =>
    new Promise((resolve) => {
      addEventListener('pageshow', () => resolve(null), { once: true });
      location.assign(url);
    }),
};
