import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { EmailCode, NewPassword } from '@wine/contract';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { api } from '@/platform/api/client';
import { useServiceConfig } from '@/platform/api/service-config';
import { Button } from '@/ui/button';
import { ErrorBanner, useErrorMessage } from '@/ui/failure';
import { TextField, useSubmit } from '@/ui/form';
import { Column } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { useCountdown } from '@/ui/use-countdown';
import { PasswordField } from './credential-fields';
import { type AwaitedCode, awaitedCode, enterWith } from './entry-state';

function CodeForm({ first }: { first: AwaitedCode }): ReactNode {
  const { t } = useTranslation();
  const wordError = useErrorMessage();
  const { simulatedPayments: isDemo } = useServiceConfig();
  const [awaited, setAwaited] = useState(first);
  const { challengeId, email, codeLength } = awaited;
  const isReset = awaited.purpose === 'reset';
  const seconds = useCountdown(awaited.sentAt + awaited.resendInSeconds * 1000);

  const schema = v.object({ code: EmailCode, password: isReset ? NewPassword : v.string() });
  const form = useForm({ resolver: valibotResolver(schema), defaultValues: { code: '', password: '' } });
  const { submit, isBusy, error } = useSubmit(form, ({ code, password }) =>
    enterWith((delivery) => {
      const answer = { challengeId, code, ...delivery };
      return isReset ? api.accounts.reset({ ...answer, password }) : api.accounts.confirm(answer);
    }),
  );
  const resend = useMutation({
    async mutationFn() {
      const renewed = { ...awaited, ...(await api.accounts.resend({ challengeId })), sentAt: Date.now() };
      setAwaited(renewed);
      form.resetField('code');
      await awaitedCode.set(renewed);
    },
  });
  const startOver = (): void => {
    void awaitedCode.set(null);
    goBack('/sign-in');
  };

  return (
    <FormProvider {...form}>
      <Screen
        title={t('accounts.checkMail')}
        subtitle={t('accounts.codeSent', { digits: codeLength, email })}
        back="/sign-in"
      >
        <TextField
          name="code"
          label={t('accounts.code')}
          hint={isDemo ? t('accounts.codeInTerminal') : undefined}
          error={error ? wordError(error) : undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={{ fontSize: 26, letterSpacing: 6, minHeight: 62 }}
          onSubmitEditing={() => submit()}
        />
        {isReset && <PasswordField label={t('accounts.newPassword')} isNew onSubmit={submit} />}
        <ErrorBanner error={resend.error} />
        <Column gap={4}>
          <Button label={t('accounts.confirm')} busy={isBusy} onPress={submit} />
          <Button
            look="plain"
            label={seconds > 0 ? t('accounts.resendIn', { seconds }) : t('accounts.resend')}
            disabled={seconds > 0}
            busy={resend.isPending}
            onPress={resend.mutate}
          />
          <Button look="plain" label={t('accounts.otherEmail')} onPress={startOver} />
        </Column>
      </Screen>
    </FormProvider>
  );
}

export function ConfirmScreen(): ReactNode {
  const [first] = useState(awaitedCode.get);
  return first ? <CodeForm first={first} /> : <Redirect href="/sign-in" />;
}
