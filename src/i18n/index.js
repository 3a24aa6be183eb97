import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { TRANSLATIONS } from './translations';

export const LANGUAGES = Object.keys(TRANSLATIONS);

i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: TRANSLATIONS[language] }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text as text, and the PDFs escape it in their `html` templates.
  interpolation: { escapeValue: false },
});

export default i18next;
