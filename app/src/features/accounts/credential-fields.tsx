import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/ui/form';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField({ onSubmit }: { onSubmit(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...verbatim}
      name="email"
      label={t('accounts.email')}
      inputMode="email"
      autoComplete="email"
      onSubmitEditing={() => onSubmit()}
    />
  );
}

export function PasswordField({
  label,
  isNew,
  onSubmit,
}: {
  label: string;
  isNew?: boolean;
  onSubmit(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...verbatim}
      name="password"
      label={label}
      hint={isNew ? t('accounts.passwordHint') : undefined}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
