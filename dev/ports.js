export const PROJECT_ID = 'demo-futaba';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_BASE_PORT = 7100;
const TEST_BASE_PORT = 7200;

const PORT_NAMES = [
  'app',
  'firestore',
  'auth',
  'functions',
  'hub',
  'logging',
  'firestoreWebsocket',
  'eventarc',
  'tasks',
];

/** Ports are consecutive, so the dev entry finds the emulators from the port that served it. */
export function getPorts(basePort = Number(process.env.FUTABA_PORT ?? TEST_BASE_PORT)) {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index]));
}
