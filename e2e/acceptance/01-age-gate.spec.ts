import { expect, test } from '../fixtures';
import { passAgeGate, yearsAgo } from '../steps/accounts';
import { field, heading, text } from '../steps/ui';

test('a birth date 17 years ago blocks, at every address and after a restart', async ({ page, context }) => {
  await passAgeGate(page, '/', yearsAgo(17));
  await expect(heading(page, 'You must be 18 or over')).toBeVisible();
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/sign-up');
  await expect(heading(reopened, 'You must be 18 or over')).toBeVisible();
  await expect(field(reopened, 'Date of birth')).toHaveCount(0);
});

test('a birth date 30 years ago shows Sign in', async ({ page }) => {
  await passAgeGate(page, '/', yearsAgo(30));
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a date in the future is a slip, not a block', async ({ page }) => {
  await passAgeGate(page, '/', yearsAgo(-1));
  await expect(text(page, 'Choose your date of birth.')).toBeVisible();
});
