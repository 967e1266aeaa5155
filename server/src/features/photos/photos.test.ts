import { randomUUID } from 'node:crypto';
import { limits, photoPath } from '@wine/contract';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createUser, drawPicture, upload } from '../../../test/builders';
import { useStack } from '../../../test/use-stack';

const stack = useStack();
let user;
beforeAll(async () => {
  user = await createUser(stack);
});

async function download(id, size) {
  return Buffer.from(await (await fetch(stack.url + photoPath(id, size))).arrayBuffer());
}

test('a phone photo is turned upright, loses its location and comes in three sizes', async () => {
  const sideways = await drawPicture('#336699', 4000, 3000)
    .withExif({
      IFD0: { Model: 'Telltale phone' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '34/1 35/1 0/1' },
    })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(sideways.includes('Telltale')).toBe(true);
  const { id } = await (await upload(stack, user, sideways)).json();
  for (const [size, width, height] of [
    ['small', 270, 360],
    ['medium', 675, 900],
    ['large', 1350, 1800],
  ]) {
    const metadata = await sharp(await download(id, size)).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width, height });
    expect([metadata.exif, metadata.xmp]).toEqual([undefined, undefined]);
  }
});

test.each([
  ['CMYK JPEG', (picture) => picture.toColourspace('cmyk').jpeg()],
  ['16-bit PNG with alpha', (picture) => picture.ensureAlpha().toColourspace('rgb16').png()],
  ['WebP', (picture) => picture.webp()],
  ['AVIF', (picture) => picture.avif({ effort: 0 })],
  ['GIF', (picture) => picture.gif()],
])('%s keeps its colour', async (_name, encode) => {
  const { id } = await (await upload(stack, user, await encode(drawPicture('#b04040')).toBuffer())).json();
  const [red, green] = await sharp(await download(id, 'small'))
    .raw()
    .toBuffer();
  expect([Math.abs(red - 0xb0), Math.abs(green - 0x40)].every((difference) => difference < 25)).toBe(true);
});

test.each([
  ['a PDF', async () => Buffer.from('%PDF-1.7 carta de vinos')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half a JPEG', async () => (await drawPicture('#123456', 2000, 2000).toBuffer()).subarray(0, 4000)],
])('%s is not an image', async (_name, make) => {
  const response = await upload(stack, user, await make());
  expect([response.status, (await response.json()).code]).toEqual([415, 'NOT_AN_IMAGE']);
});

test('too many bytes or pixels are refused', async () => {
  const huge = await drawPicture().toBuffer();
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(20_000, frame + 5);
  huge.writeUInt16BE(20_000, frame + 7);
  for (const bytes of [huge, Buffer.alloc(limits.photoBytes + 1)]) {
    expect((await (await upload(stack, user, bytes)).json()).code).toBe('TOO_LARGE');
  }
});

test('uploading needs a sign-in, and unknown photos are not found', async () => {
  expect((await upload(stack, { accessToken: async () => 'none' }, Buffer.alloc(1))).status).toBe(401);
  for (const id of [randomUUID(), '..%2F..%2Fsecret'])
    expect((await fetch(stack.url + photoPath(id, 'small'))).status).toBe(404);
});
