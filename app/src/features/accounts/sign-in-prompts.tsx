import { useUnstableGlobalHref } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/platform/account';
import { Button } from '@/ui/button';
import { Banner, Statement } from '@/ui/notices';
import { askToSignIn } from './entry-state';

function SignInButton(): ReactNode {
  const { t } = useTranslation();
  const here = useUnstableGlobalHref();
  return <Button label={t('accounts.signIn')} onPress={() => askToSignIn(here)} />;
}

export function SignInInvitation(): ReactNode {
  const { t } = useTranslation();
  return (
    <Statement icon="user" title={t('accounts.needsAccount')} text={t('accounts.needsAccountHelp')}>
      <SignInButton />
    </Statement>
  );
}

export function ExpiredNotice(): ReactNode {
  const { t } = useTranslation();
  if (!useAccount()?.expired) return null;
  return (
    <Banner icon="user" title={t('accounts.expired')} text={t('accounts.expiredHelp')}>
      <SignInButton />
    </Banner>
  );
}
