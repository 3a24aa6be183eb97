import en from './locales/en.json';
import balanceEn from './locales/features/balance.en.json';
import healthEn from './locales/features/health.en.json';
import historyEn from './locales/features/history.en.json';
import memoryEn from './locales/features/memory.en.json';
import settingsEn from './locales/features/settings.en.json';
import sleepEn from './locales/features/sleep.en.json';
import transferEn from './locales/features/transfer.en.json';
import careEn from './locales/features/care.en.json';
import ja from './locales/ja.json';
import balanceJa from './locales/features/balance.ja.json';
import healthJa from './locales/features/health.ja.json';
import historyJa from './locales/features/history.ja.json';
import memoryJa from './locales/features/memory.ja.json';
import settingsJa from './locales/features/settings.ja.json';
import sleepJa from './locales/features/sleep.ja.json';
import transferJa from './locales/features/transfer.ja.json';
import careJa from './locales/features/care.ja.json';

function mergeTrees(base, addition) {
  const merged = { ...base };
  for (const [key, value] of Object.entries(addition)) {
    merged[key] = typeof value === 'object' ? mergeTrees(base[key] ?? {}, value) : value;
  }
  return merged;
}

export const TRANSLATIONS = {
  en: [
    en,
    balanceEn,
    healthEn,
    historyEn,
    memoryEn,
    settingsEn,
    sleepEn,
    transferEn,
    careEn,
  ].reduce(mergeTrees),
  ja: [
    ja,
    balanceJa,
    healthJa,
    historyJa,
    memoryJa,
    settingsJa,
    sleepJa,
    transferJa,
    careJa,
  ].reduce(mergeTrees),
};
