import multipart from '@fastify/multipart';
import { Id, limits, PHOTO_UPLOAD_PATH, photoSizes } from '@wine/contract';
import * as v from 'valibot';
import { authenticate } from '../../platform/access-tokens';
import { type AttemptLimit, spendAttempt } from '../../platform/attempts';
import { notFound, refusal } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { PREVIEW, photoKey, storePhoto } from './store-photo';

const uploads: AttemptLimit = { name: 'photo uploads', max: 300, windowSeconds: 3600 };

const PhotoAddress = v.object({
  id: Id,
  file: v.picklist([PREVIEW, ...Object.keys(photoSizes).map((size) => `${size}.webp`)]),
});

export const photosFeature: Feature = {
  async mount(app, ctx) {
    await app.register(multipart, {
      throwFileSizeLimit: false,
      limits: { fileSize: limits.photoBytes, files: 1, fields: 4 },
    });

    app.post(PHOTO_UPLOAD_PATH, async (request) => {
      const userId = authenticate(ctx, request.headers.authorization);
      await spendAttempt(ctx, uploads, userId);
      // What fails here is the upload itself: cut short or malformed.
      const [file, bytes] = await request
        .file()
        .then(async (part) => [part?.file, await part?.toBuffer()] as const)
        .catch(() => Promise.reject(refusal('INVALID_INPUT')));
      if (file?.truncated) throw refusal('TOO_LARGE');
      if (!bytes) throw refusal('INVALID_INPUT', { fields: { file: 'required' } });
      return { id: await storePhoto(ctx, userId, bytes) };
    });

    app.get(`${PHOTO_UPLOAD_PATH}/:id/:file`, async (request, reply) => {
      const address = v.safeParse(PhotoAddress, request.params);
      const bytes =
        address.success && (await ctx.files.get(photoKey(address.output.id, address.output.file)));
      if (!address.success || !bytes) throw notFound();
      return reply
        .type(address.output.file === PREVIEW ? 'image/jpeg' : 'image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    });
  },
};
