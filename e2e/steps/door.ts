import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { CAMERA_FILE } from '../fixtures';

const [WIDTH, HEIGHT] = [640, 480];

/** Holds a picture before the camera, as a one-frame video. Chromium reads it when the camera opens. */
export async function showToCamera(page: Page, picture: Buffer) {
  const luma = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: '#888' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(CAMERA_FILE, Buffer.concat([header, luma, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
  await page.context().grantPermissions(['camera']);
}

export async function scanPicture(page: Page, event: { id: string }, picture: Buffer) {
  await page.goto(`/organizer/events/${event.id}`);
  await showToCamera(page, picture);
  await page.getByRole('button', { name: 'Scan tickets' }).click();
}

export const verdict = (page: Page) => page.getByRole('alert');
