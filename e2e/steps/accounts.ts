import type { Page } from '@playwright/test';
import { PASSWORD } from '@wine/server/test/builders';
import type { Stack } from '@wine/server/test/stack';
import { expect } from '../fixtures';
import { searchBox } from './explore';
import { button, field, fillIn, heading } from './ui';

export function yearsAgo(years: number) {
  return `${new Date().getFullYear() - years}-01-01`;
}

export async function passAgeGate(page: Page, path = '/', birthDate = yearsAgo(30)) {
  await page.goto(path);
  await field(page, 'Date of birth').fill(birthDate);
  await button(page, 'Continue').click();
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await fillIn(page, { 'E-mail': email, Password: password });
  await button(page, 'Sign in').click();
}

/** From a fresh install to Explore. */
export async function signIn(page: Page, { email }: { email: string }) {
  await passAgeGate(page);
  await submitSignIn(page, email);
  await expect(searchBox(page)).toBeVisible();
}

/** From Sign in to the screen that asks for the code. */
export async function startSignUp(page: Page, email: string) {
  await button(page, 'Sign up').click();
  await fillIn(page, { Name: 'Inés Ñáñez', 'E-mail': email, Password: PASSWORD });
  await button(page, 'City').click();
  await field(page, 'Search by name').fill('lujan de cuyo');
  await button(page, 'Luján de Cuyo Mendoza').click();
  await button(page, 'Send code').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
}

export async function confirmCode(page: Page, stack: Stack, email: string) {
  await field(page, 'Code').fill(await stack.codeFor(email));
  await button(page, 'Confirm').click();
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
}
