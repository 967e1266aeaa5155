import which from 'which';

export const CHROMIUM_HELP =
  'Install Chromium (apt-get install chromium), or set CHROMIUM_PATH to a Chrome or Chromium.';

export function findChromium(): string | null {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return process.env.CHROMIUM_PATH ?? onPath.find(Boolean) ?? null;
}
