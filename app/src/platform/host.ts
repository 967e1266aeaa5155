import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import { Linking } from 'react-native';

/** What differs between running on a phone and in a browser's tab. */
export interface Host {
  serverUrl: string;
  start(): void;
  announceUserChange(): void;
  setLanguage(language: string): void;
  /** Null where an app cannot open its own settings. */
  openSettings: (() => Promise<void>) | null;
}

export const host: Host = {
  serverUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  start() {},
  announceUserChange() {},
  setLanguage() {},
  openSettings: () => Linking.openSettings(),
};
