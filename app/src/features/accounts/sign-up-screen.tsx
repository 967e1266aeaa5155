import { valibotResolver } from '@hookform/resolvers/valibot';
import { type City, SignUpInput } from '@wine/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api/client';
import { currentLanguage } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/failure';
import { TextField, useField, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { CityPicker } from '../places/city-picker';
import { EmailField, PasswordField } from './credential-fields';
import { awaitedCode, birthDate } from './entry-state';

function CityField(): ReactNode {
  const { value, onChange, error } = useField<City | undefined>('city');
  return <CityPicker name={value?.name ?? ''} error={error} onChoose={onChange} />;
}

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: valibotResolver(SignUpInput),
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      birthDate: birthDate.get() ?? '',
      language: currentLanguage(),
    },
  });
  const { submit, isBusy, error } = useSubmit(form, async (input) => {
    await awaitedCode.set({
      ...(await api.accounts.signUp(input)),
      purpose: 'sign_up',
      email: input.email,
      sentAt: Date.now(),
    });
    router.push('/confirm');
  });
  return (
    <FormProvider {...form}>
      <Screen title={t('accounts.signUp')} subtitle={t('accounts.signUpHelp')} back="/sign-in">
        <TextField
          name="displayName"
          label={t('accounts.name')}
          hint={t('accounts.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <CityField />
        <EmailField onSubmit={() => form.setFocus('password')} />
        <PasswordField label={t('accounts.password')} isNew onSubmit={submit} />
        <ErrorBanner error={error} />
        <Button label={t('accounts.sendCode')} busy={isBusy} onPress={submit} />
      </Screen>
    </FormProvider>
  );
}
