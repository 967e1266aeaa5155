import { expect, test } from '../fixtures';
import { confirmCode, passAgeGate, startSignUp, yearsAgo } from '../steps/accounts';
import { searchBox } from '../steps/explore';
import { button, field, heading, openTab, text } from '../steps/ui';

test('the e-mailed code opens Explore with no password prompt', async ({ page, stack }) => {
  await passAgeGate(page);
  await startSignUp(page, ' Ines@Example.com');
  await expect(button(page, /^Resend code in \d+ s$/)).toBeDisabled();
  await field(page, 'Code').fill('0000000');
  await button(page, 'Confirm').click();
  await expect(text(page, 'That is not the code')).toBeVisible();

  // As when the phone closes the app while its owner reads the mail.
  await page.goto('/');
  await confirmCode(page, stack, 'ines@example.com');
  await expect(searchBox(page)).toBeVisible();
  await expect(field(page, 'Password')).toHaveCount(0);
  await openTab(page, 'Profile');
  await expect(heading(page, 'Inés Ñáñez')).toBeVisible();
  expect(
    await stack.ctx.db.selectFrom('users').selectAll().where('email', '=', 'ines@example.com').execute(),
  ).toMatchObject([{ birthDate: yearsAgo(30), city: { name: 'Luján de Cuyo' } }]);
});
