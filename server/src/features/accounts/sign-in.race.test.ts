import { expect, test } from 'vitest';
import { createUser } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { tally, useStack } from '../../../test/use-stack';

const stack = useStack();

test('two servers share one count of wrong passwords', async () => {
  const { email } = await createUser(stack);
  const apis = [stack.api, createClient(await stack.addServer())];
  const guesses = Array.from({ length: 30 }, (_, index) =>
    apis[index % 2].accounts.signIn({ email, password: 'a wrong guess' }),
  );
  expect(await tally(guesses)).toEqual({ WRONG_CREDENTIALS: 10, TOO_MANY_ATTEMPTS: 20 });
});
