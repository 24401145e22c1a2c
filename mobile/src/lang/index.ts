import { isProblem, wordingOf } from '@notary/core/problem';
import { formatInstant } from '@notary/core/time';
import { Language, type Wording } from '@notary/core/wording';
import { getLocales } from 'expo-localization';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { usePreferences } from '@/stores/preferences';
import { textsIn, type AllTexts } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: AllTexts };
  }
}

export type TextKey = ParseKeys;

const deviceLanguage =
  getLocales()
    .map(({ languageCode }) => Language.safeParse(languageCode).data)
    .find(Boolean) ?? 'vi';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage,
  fallbackLng: 'vi',
  initAsync: false,
  resources: { vi: { translation: textsIn('vi') }, en: { translation: textsIn('en') } },
  // React draws every value as text, and a value is never read as a key or a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

usePreferences.subscribe(({ language }, before) => {
  if (language !== before.language) void i18n.changeLanguage(language ?? deviceLanguage);
});

export function useT(): TFunction {
  return useTranslation().t;
}

export function useLanguage(): Language {
  return usePreferences(({ language }) => language ?? deviceLanguage);
}

export function useWording(): (wording: Wording) => string {
  const language = useLanguage();
  return wording => wording[language];
}

/** Words for any error. One that the product did not throw on purpose never shows its message. */
export function useProblemText(): (error: unknown) => string {
  const t = useT();
  const say = useWording();
  return error => {
    if (!isProblem(error)) return t('shell.unexpected');
    const { retryAt, values } = error.details;
    const reason = say(wordingOf(error.code, values));
    if (!retryAt) return reason;
    return `${reason} ${t('shell.retryAt', { time: formatInstant(new Date(retryAt)) })}`;
  };
}
