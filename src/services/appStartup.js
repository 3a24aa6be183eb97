import { usePreferencesStore } from '../stores/preferencesStore';
import { registerServices } from './serviceRegistry';
import { openAppStorage } from './session/familyStorage';
import { startSessionController } from './session/sessionController';
import { persistStore } from './storePersistence';

/** Loads the preferences, then starts the session. Returns a function that stops both. */
export function startApp(services) {
  registerServices(services);
  const started = persistStore(usePreferencesStore, openAppStorage(), 'preferences').then(
    (stopPersisting) => [stopPersisting, startSessionController()],
  );
  return () => {
    started.then((stopFunctions) => stopFunctions.forEach((stop) => stop()));
  };
}
