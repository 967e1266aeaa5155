import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import { type Stack, startStack } from '@wine/server/test/stack';
import { findChromium } from './chromium';

/** The video that this worker's Chromium plays as its camera. */
export const CAMERA_FILE = join(tmpdir(), `wine-camera-${process.pid}.y4m`);

function watch(context: BrowserContext, faults: string[]) {
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('request', (request) => {
    if (!/^(data:|blob:|http:\/\/(127\.0\.0\.1|localhost):)/.test(request.url()))
      faults.push(`left loopback: ${request.url()}`);
  });
}

export const test = base.extend<
  { faults: string[]; newDevice(options?: BrowserContextOptions): Promise<Page> },
  { stack: Stack }
>({
  stack: [
    async ({}, use) => {
      const stack = await startStack({ webDir: fileURLToPath(new URL('../dist/web', import.meta.url)) });
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
      ],
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, use) => use(stack.url),
  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
