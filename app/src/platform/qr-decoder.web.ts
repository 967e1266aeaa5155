import { prepareZXingModule } from 'barcode-detector';

/** From our own server, and so from the service worker's cache, rather than from a CDN. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } });
}
