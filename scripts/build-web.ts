import { copyFile, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { generateSW } from 'workbox-build';
import { exportApp } from './expo';

const WEB_DIR = 'dist/web';

/** Loaded by address at run time, so the bundler does not see them. */
const SELF_HOSTED = ['zxing-wasm/reader/zxing_reader.wasm', 'maplibre-gl/dist/maplibre-gl-worker.mjs'];

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

export async function buildWeb(): Promise<void> {
  await exportApp(['web'], 'dist/web');
  await rm(WEB_DIR, { recursive: true, force: true });
  await rename('app/dist/web', WEB_DIR);
  for (const file of SELF_HOSTED)
    await copyFile(fileURLToPath(import.meta.resolve(file)), `${WEB_DIR}/${basename(file)}`);
  await generateSW({
    swDest: `${WEB_DIR}/service-worker.js`,
    globDirectory: WEB_DIR,
    globPatterns: ['**/*.{html,js,mjs,css,wasm,ttf,svg}'],
    // The fonts' paths run through node_modules, which is ignored by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // Their names hold a hash, so what the page has just loaded need not be downloaded twice.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/simulated\//],
    runtimeCaching: [
      {
        urlPattern: /\/api\/photos\/.+/,
        handler: 'CacheFirst',
        options: { cacheName: 'photos', expiration: { maxEntries: 300 } },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  await Promise.all((await glob(`${WEB_DIR}/**/*.{js,mjs,css,wasm,ttf}`, { dot: true })).map(precompress));
}
