import { spawnSync } from 'node:child_process';

/** Keeps the Expo and Firebase tools from making outbound requests. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Runs the Expo CLI, and exits with its code when it fails. */
export function runExpo(args, { cwd, env } = {}) {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
