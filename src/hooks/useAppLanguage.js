import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import i18next, { LANGUAGES } from '../i18n';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Applies the chosen language, or the first of the phone's languages that the app has. */
export function useAppLanguage() {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  const language = [preference, ...deviceLanguages].find((code) => LANGUAGES.includes(code));

  useLayoutEffect(() => {
    i18next.changeLanguage(language ?? 'en');
  }, [language]);
}
