import type { Page } from '@playwright/test';
import { expect } from '../fixtures';
import { button, field, heading } from './ui';

export const total = (page: Page) => page.getByRole('group', { name: /^Total/ });

export async function select(page: Page, event: { id: string }, quantity = 1, type = 'General') {
  await page.goto(`/events/${event.id}`);
  await button(page, 'Buy tickets').click();
  for (let count = 0; count < quantity; count++) await button(page, `Add one: ${type}`).click();
}

export async function applyCode(page: Page, code: string) {
  await field(page, 'Discount code').fill(code);
  await button(page, 'Apply').click();
}

/** From the selection to Mercado Pago's page. */
export async function goToProvider(page: Page) {
  await button(page, 'Checkout').click();
  await button(page, 'Pay with Mercado Pago').click();
  await expect(button(page, 'Approve payment')).toBeVisible();
}

export async function payAndSeeTickets(page: Page) {
  await goToProvider(page);
  await button(page, 'Approve payment').click();
  await expect(heading(page, 'Success')).toBeVisible();
  await button(page, 'See my tickets').click();
}

/** From My Tickets: a screenshot of the first valid ticket's QR, as its screen draws it. */
export async function photographTicket(page: Page) {
  await button(page, /Valid$/)
    .first()
    .click();
  return page.getByRole('img', { name: 'Ticket QR code' }).screenshot();
}
