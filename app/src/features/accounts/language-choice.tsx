import type { Language } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, currentLanguage } from '@/platform/i18n';
import { Chips } from '@/ui/chips';

const options: { value: Language; label: string }[] = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

export function LanguageChoice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('accounts.language')}
      options={options}
      value={currentLanguage()}
      onChange={chooseLanguage}
    />
  );
}
