import type { User } from '@wine/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { account, useAccount } from '@/platform/account';
import { api } from '@/platform/api/client';
import { currentLanguage } from '@/platform/i18n';
import { useOnline } from '@/platform/network';

export async function saveProfile(changes: Partial<Pick<User, 'city' | 'language'>>): Promise<void> {
  const user = await api.accounts.updateProfile(changes);
  const current = account.get();
  if (current?.user.id === user.id) await account.set({ ...current, user });
}

/** Mail follows the app's language, so a switch reaches the server as soon as it can. */
export function useLanguageSync(): void {
  useTranslation();
  const language = currentLanguage();
  const current = useAccount();
  const isDue = useOnline() && current?.expired === false && current.user.language !== language;
  useEffect(() => {
    if (isDue) saveProfile({ language }).catch(() => {});
  }, [isDue, language]);
}
