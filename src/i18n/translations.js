import en from './locales/en.json';
import ja from './locales/ja.json';

export const TRANSLATIONS = { en, ja };
