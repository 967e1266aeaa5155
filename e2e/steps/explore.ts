import type { Page } from '@playwright/test';
import { button, field } from './ui';

export const searchBox = (page: Page) => page.getByRole('searchbox');
/** A tab that is not the current one stays in the page, inert. */
export const results = (page: Page) => page.getByRole('link').and(page.locator('[role=link]:not([inert] *)'));

export function somewhere(city: string, zone: string, lat: number, lng: number) {
  return { address: 'San Martín 100', city, zone, position: { lat, lng } };
}

export async function filterBy(
  page: Page,
  { area, types = [], day }: { area?: string; types?: string[]; day?: string },
) {
  await button(page, /^Filters/).click();
  if (area) {
    await field(page, 'City or zone').fill(area.toLowerCase());
    await button(page, new RegExp(`^${area},`)).click();
  }
  for (const type of types) await page.getByRole('checkbox', { name: type }).click();
  if (day) for (const end of ['From', 'To']) await field(page, end).fill(day);
  await button(page, 'Show results').click();
}
