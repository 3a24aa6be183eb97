let registeredServices = null;

/** Stores the backend and the device adapters that the entry point built. */
export function registerServices(services) {
  registeredServices = services;
}

/**
 * Returns `{ backend, storage, network, signInProviders, push, files, sharing, documentPicker,
 * DatePicker }`.
 */
export function getServices() {
  return registeredServices;
}
