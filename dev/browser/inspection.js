import * as firestoreSdk from 'firebase/firestore';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useFamilyDataStore } from '../../src/stores/familyDataStore';

/** Puts `window.futaba` in reach of the console, end-to-end tests, screenshots and benchmarks. */
export function exposeForInspection(services, firebase) {
  window.futaba = {
    services,
    firebase,
    firestoreSdk,
    navigation: navigationRef,
    familyDataStore: useFamilyDataStore,
  };
}
