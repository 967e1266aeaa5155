import type { Language } from '@wine/contract';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogueIn } from '@/locales';
import { stored } from './device-state';
import { host } from './host';

const chosenLanguage = stored<Language>('language');

export function currentLanguage(): Language {
  return chosenLanguage.get() ?? (getLocales()[0]?.languageCode === 'en' ? 'en' : 'es');
}

export async function startI18n(): Promise<void> {
  i18next.on('languageChanged', host.setLanguage);
  await i18next.use(initReactI18next).init({
    lng: currentLanguage(),
    resources: { es: { translation: catalogueIn('es') }, en: { translation: catalogueIn('en') } },
    fallbackLng: 'es',
    // React draws text as text.
    interpolation: { escapeValue: false },
  });
}

export async function chooseLanguage(language: Language): Promise<void> {
  await Promise.all([chosenLanguage.set(language), i18next.changeLanguage(language)]);
}
