import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';

/** Plays someone else, or Mercado Pago's pages, on the test server. */
export const backstage = new Proxy(
  {},
  {
    get:
      (_target, action) =>
      async (...args) => {
        const options = {
          method: 'POST',
          body: JSON.stringify(args),
          headers: { 'content-type': 'application/json' },
        };
        const response = await nodeNetworking.fetch(`${process.env.BACKSTAGE_URL}/${action}`, options);
        if (!response.ok) throw new Error(await response.text());
        return JSON.parse(await response.text()).result;
      },
  },
);

/** What the in-app browser does with a return address: it follows that page's link back to the app. */
export async function followReturnPage(url) {
  const page = await (await fetch(url)).text();
  return { type: 'success', url: page.match(/href="(wineevents:[^"]+)"/)[1].replaceAll('&amp;', '&') };
}

const WAIT = { timeout: 20_000 };
let library;
let databases = [];

async function kill() {
  if (!library) return;
  await library.cleanup();
  require('@/platform/api/query-cache').queryClient.unmount();
  await require('@/platform/api/query-cache').queryClient.cancelQueries();
  for (const database of databases) database.kill();
  [library, databases] = [undefined, []];
}

beforeEach(() => {
  const folder = mkdtempSync(join(tmpdir(), 'wine-phone-'));
  globalThis.mockDevice = {
    folder,
    isOnline: true,
    allowsCamera: true,
    language: 'en',
    keychain: new Map(),
    keptAwake: new Set(),
    buzzes: [],
    channels: [],
    pushPermission: 'undetermined',
    answerToPushes: 'granted',
    pushToken: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,
    openDatabase(name) {
      const database = new Database(join(folder, name));
      // A killed app writes nothing more.
      database.kill = () => {
        database.close();
        database.run = () => ({ changes: 0 });
      };
      databases.push(database);
      return database;
    },
  };
});

afterEach(async () => {
  await kill();
  rmSync(mockDevice.folder, { recursive: true });
});

export const phone = {
  /** A cold start: every module loads anew, and only the files and the keychain remain. */
  async launch(initialUrl = '/') {
    await kill();
    jest.resetModules();
    delete globalThis.__JOTAI_DEFAULT_STORE__;
    mockDevice.networkListeners = [];
    const { renderRouter } = require('expo-router/testing-library');
    // Loading Expo installs its own fetch, which is a stub here.
    require('expo');
    Object.assign(globalThis, nodeNetworking, {
      fetch: (...args) =>
        mockDevice.isOnline
          ? nodeNetworking.fetch(...args)
          : Promise.reject(new TypeError('Network request failed')),
    });
    library = require('@testing-library/react-native/pure');
    const rendering = renderRouter('src/app', { initialUrl });
    jest.useRealTimers();
    await rendering;
    // Real replies arrive when they will, not inside act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  },
  get screen() {
    return library.screen;
  },
  see: (text) => library.screen.findByText(text, {}, WAIT),
  find: (testId) => library.screen.findByTestId(testId, {}, WAIT),
  until: (check) => library.waitFor(check, WAIT),
  fire: (...args) => library.fireEvent(...args),
  act: (action) => library.act(action),
  async press(name, role = 'button') {
    await library.fireEvent.press(await library.screen.findByRole(role, { name, disabled: false }, WAIT));
  },
  async type(values) {
    for (const [label, text] of Object.entries(values))
      await library.fireEvent.changeText(await library.screen.findByLabelText(label, {}, WAIT), text);
  },
  /** Android's picker is a dialog that closes on a choice; the iOS one has a Done button. */
  async pick(label, isoInUtc) {
    await phone.press(new RegExp(`^${label}`));
    await library.fireEvent(await phone.find('system-picker'), 'valueChange', {}, new Date(isoInUtc));
    if (require('react-native').Platform.OS === 'ios') await phone.press('Done');
  },
  async setOnline(isOnline) {
    mockDevice.isOnline = isOnline;
    await library.act(async () => {
      for (const listener of mockDevice.networkListeners) listener({ isConnected: isOnline });
    });
  },
  async passAgeGate(birthDate = '1990-05-17') {
    await phone.pick('Date of birth', `${birthDate}T12:00:00Z`);
    await phone.press('Continue');
  },
  async signOut() {
    await phone.press('Sign out');
    await phone.see('Sign out?');
    await phone.fire(phone.screen.getAllByRole('button', { name: 'Sign out' }).at(-1), 'press');
    await phone.see('Browse without an account');
  },
  async signIn({ email, password }) {
    await phone.launch();
    await phone.passAgeGate();
    await phone.type({ 'E-mail': email, Password: password });
    await phone.press('Sign in');
    await library.screen.findByRole('tab', { name: 'Explore' }, WAIT);
  },
};
