import { createEvent, createOrganizer, createUser, inHours } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { signIn } from '../steps/accounts';
import { applyCode, goToProvider, select, total } from '../steps/buying';
import { text } from '../steps/ui';

test('VINO20 turns 10.000 into 8.000, and an expired code shows an error', async ({ page, stack }) => {
  const event = await createEvent(stack, await createOrganizer(stack), {
    codes: [{}, { code: 'VIEJO', expiresAt: inHours(stack, -1) }],
  });
  await signIn(page, await createUser(stack));
  await select(page, event);
  await applyCode(page, 'VIEJO');
  await expect(text(page, 'That code has expired.')).toBeVisible();
  await expect(total(page)).toHaveText('Total$ 10.000');
  await applyCode(page, 'vino20 ');
  await expect(total(page)).toHaveText('Total$ 8.000');
});

test('3 × 9.999,99 with 15% off is 25.499,97 on screen and at the provider', async ({ page, stack }) => {
  const event = await createEvent(stack, await createOrganizer(stack), {
    ticketTypes: [{ priceCents: 999_999 }],
    codes: [{ value: 15 }],
  });
  await signIn(page, await createUser(stack));
  await select(page, event, 3);
  await applyCode(page, 'VINO20');
  await expect(total(page)).toHaveText('Total$ 25.499,97');
  await goToProvider(page);
  await expect(text(page, '25.499,97')).toBeVisible();
});
