import type { Page } from '@playwright/test';

/* Screens beneath the current one stay in the page, hidden, so every lookup is for what is visible. */

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content).filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}
