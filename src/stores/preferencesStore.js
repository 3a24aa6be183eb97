import { create } from 'zustand';

/** Settings of this phone. They hold nothing about a person and outlast a sign-out. */
export const usePreferencesStore = create(() => ({
  /** 'system', 'en' or 'ja'. */
  language: 'system',
  /** 'system', 'light' or 'dark'. */
  theme: 'system',
  isVaccineAdvanceReminderEnabled: true,
  isVaccineDueReminderEnabled: true,
  isThankYouAlertEnabled: true,
}));
