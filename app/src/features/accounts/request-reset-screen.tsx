import { valibotResolver } from '@hookform/resolvers/valibot';
import { Email } from '@wine/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { api } from '@/platform/api/client';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/failure';
import { useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { EmailField } from './credential-fields';
import { awaitedCode } from './entry-state';

export function RequestResetScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: valibotResolver(v.object({ email: Email })),
    defaultValues: { email: '' },
  });
  const { submit, isBusy, error } = useSubmit(form, async ({ email }) => {
    await awaitedCode.set({
      ...(await api.accounts.requestReset({ email })),
      purpose: 'reset',
      email,
      sentAt: Date.now(),
    });
    router.push('/confirm');
  });
  return (
    <FormProvider {...form}>
      <Screen title={t('accounts.reset')} subtitle={t('accounts.resetIntro')} back="/sign-in">
        <EmailField onSubmit={submit} />
        <ErrorBanner error={error} />
        <Button label={t('accounts.sendCode')} busy={isBusy} onPress={submit} />
      </Screen>
    </FormProvider>
  );
}
