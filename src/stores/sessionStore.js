import { create } from 'zustand';

export const useSessionStore = create(() => ({
  /** 'starting', 'signedOut', 'findingFamily', 'noFamily', 'inFamily', 'deletingAccount' or 'deletingFamily'. */
  status: 'starting',
  uid: null,
  familyId: null,
  isNetworkConnected: true,
  /** True from a request to create a family until its first screens have opened. */
  isCreatingFamily: false,
}));
