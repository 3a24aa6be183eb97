import { create } from 'zustand';

export const useNotificationStore = create(() => ({
  /** 'granted', 'denied' or 'undetermined', and null until the system has answered. */
  permissionStatus: null,
}));
