import type { Page } from '@playwright/test';
import { drawPicture } from '@wine/server/test/builders';
import { expect } from '../fixtures';
import { button, fillIn, heading, openTab } from './ui';

export async function openHub(page: Page) {
  await openTab(page, 'Profile');
  await button(page, /^Organizer hub/).click();
}

export async function connectPaymentAccount(page: Page) {
  await button(page, 'Connect payment account').click();
  await button(page, 'Authorize').click();
  await expect(heading(page, 'Mercado Pago connected')).toBeVisible();
  await button(page, 'Continue').click();
}

export async function picture(color = '#6d1a3c') {
  return {
    name: `${color.slice(1)}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await drawPicture(color).toBuffer(),
  };
}

export async function addPhotos(
  page: Page,
  files?: Awaited<ReturnType<typeof picture>>[],
  label = 'Gallery',
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files ?? (await picture()));
  await expect(page.getByRole('button', { name: /^(Remove photo|Quitar la foto) 1$/ })).toBeVisible();
}

export function inDays(days: number) {
  return new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
}

/** From the hub to the new draft's page. */
export async function draftEvent(page: Page, values: Record<string, string>) {
  await button(page, 'New event').click();
  await fillIn(page, {
    'Starts, day': inDays(9),
    'Starts, time': '21:30',
    'Ends, day': inDays(10),
    'Ends, time': '01:00',
    ...values,
  });
  await addPhotos(page);
  await button(page, 'Save draft').click();
  await expect(heading(page, 'Ticket types')).toBeVisible();
  return { id: page.url().split('/').at(-1) };
}

export async function addToEvent(
  page: Page,
  what: 'New ticket type' | 'New discount code',
  values: Record<string, string>,
) {
  await button(page, what).click();
  await fillIn(page, values);
  await button(page, 'Save').click();
  await expect(heading(page, 'Ticket types')).toBeVisible();
}
