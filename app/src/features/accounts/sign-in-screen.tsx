import { valibotResolver } from '@hookform/resolvers/valibot';
import { SignInInput } from '@wine/contract';
import { router, useCanGoBack } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/platform/account';
import { api } from '@/platform/api/client';
import { failureOf, mayPass } from '@/platform/api/errors';
import { Button } from '@/ui/button';
import { useErrorMessage } from '@/ui/failure';
import { useSubmit } from '@/ui/form';
import { Column, Divider } from '@/ui/layout';
import { Banner, Legends } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { EmailField, PasswordField } from './credential-fields';
import { browseWithoutAccount, enterWith } from './entry-state';

function SignInError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const wordError = useErrorMessage();
  if (mayPass(error))
    return (
      <Banner
        tone="danger"
        icon="wifi-off"
        title={t('accounts.cannotSignIn')}
        text={t('accounts.cannotSignInHelp')}
      />
    );
  const isLimited = failureOf(error).code === 'TOO_MANY_ATTEMPTS';
  return (
    <Banner
      tone="danger"
      icon="circle-alert"
      title={wordError(error)}
      text={isLimited ? t('accounts.resetHelp') : undefined}
    />
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const canGoBack = useCanGoBack();
  const email = useAccount()?.user.email ?? '';
  const form = useForm({ resolver: valibotResolver(SignInInput), defaultValues: { email, password: '' } });
  const { submit, isBusy, error } = useSubmit(form, (input) =>
    enterWith((delivery) => api.accounts.signIn({ ...input, ...delivery })),
  );
  return (
    <FormProvider {...form}>
      <Screen
        title={t('accounts.signIn')}
        subtitle={t('accounts.signInHelp')}
        back={canGoBack ? '/' : undefined}
      >
        <EmailField onSubmit={() => form.setFocus('password')} />
        <PasswordField label={t('accounts.password')} onSubmit={submit} />
        {error ? <SignInError error={error} /> : null}
        <Column gap={4}>
          <Button label={t('accounts.signIn')} busy={isBusy} onPress={submit} />
          <Button
            look="plain"
            small
            label={t('accounts.forgot')}
            onPress={() => router.push('/reset-password')}
          />
        </Column>
        <Divider />
        <Column gap={4} style={{ flexGrow: 1 }}>
          <Button look="secondary" label={t('accounts.signUp')} onPress={() => router.push('/sign-up')} />
          <Button look="plain" label={t('accounts.browse')} onPress={browseWithoutAccount} />
        </Column>
        <Legends />
      </Screen>
    </FormProvider>
  );
}
