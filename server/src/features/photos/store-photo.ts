import { randomUUID } from 'node:crypto';
import { limits, PHOTO_UPLOAD_PATH, photoSizes } from '@wine/contract';
import sharp, { type ResizeOptions } from 'sharp';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import { refusal, refuseProblems } from '../../platform/errors';

/** Not SVG: drawing one can take any amount of time. */
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

/** What a shared link shows. It is a JPEG, the one format that every chat app reads. */
export const PREVIEW = 'preview.jpg';

export function previewPath(id: string): string {
  return `${PHOTO_UPLOAD_PATH}/${id}/${PREVIEW}`;
}

export function photoKey(id: string, file: string): string {
  return `photos/${id.slice(0, 2)}/${id}-${file}`;
}

function notAnImage(): never {
  throw refusal('NOT_AN_IMAGE');
}

/** Only upright pixels are kept: the original, with its location data, is never stored. */
export async function storePhoto(ctx: Context, ownerId: string, bytes: Buffer): Promise<string> {
  if (bytes.length === 0) notAnImage();
  const original = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await original.metadata().catch(notAnImage);
  if (!FORMATS.includes(format)) notAnImage();
  if (width * height > limits.photoPixels) throw refusal('TOO_LARGE');

  const within = (side: number): ResizeOptions => ({
    width: side,
    height: side,
    fit: 'inside',
    withoutEnlargement: true,
  });
  const { data, info } = await original
    .resize(within(photoSizes.large))
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(notAnImage);
  const id = randomUUID();
  const upright = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const versions = [
    ...Object.entries(photoSizes).map(
      ([size, side]) =>
        [`${size}.webp`, upright.clone().resize(within(side)).webp({ quality: 80, effort: 2 })] as const,
    ),
    [
      PREVIEW,
      upright.clone().resize(1200, 630).flatten({ background: '#fff' }).jpeg({ quality: 72 }),
    ] as const,
  ];
  await Promise.all(
    versions.map(async ([file, version]) => ctx.files.put(photoKey(id, file), await version.toBuffer())),
  );
  await ctx.db.insertInto('photos').values({ id, ownerId, createdAt: ctx.clock.now() }).execute();
  return id;
}

export async function requireOwnPhotos(db: Db, ownerId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const own = await db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', ids)
    .where('ownerId', '=', ownerId)
    .execute();
  refuseProblems('INVALID_INPUT', own.length < ids.length ? { photos: 'invalid' } : {});
}
