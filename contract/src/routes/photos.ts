import * as v from 'valibot';
import { Id } from '../fields';
import { limits } from '../limits';

/** The longest side of each size, in pixels. */
export const photoSizes = { small: 360, medium: 900, large: 1800 } as const;
export type PhotoSize = keyof typeof photoSizes;

/** Takes a multipart form with one file, from a signed-in user, and answers `{ id }`. */
export const PHOTO_UPLOAD_PATH = '/api/photos';

export function photoPath(id: string, size: PhotoSize): string {
  return `${PHOTO_UPLOAD_PATH}/${id}/${size}.webp`;
}

/** In order; the first is the cover. */
export const PhotoIds = v.pipe(
  v.array(Id),
  v.maxLength(limits.photosPerListing, 'too_many'),
  v.check((ids) => new Set(ids).size === ids.length, 'repeated'),
);
