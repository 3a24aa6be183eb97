import { create } from 'zustand';

/** `request` is the open confirmation, or null. */
export const useDialogStore = create(() => ({ request: null }));
