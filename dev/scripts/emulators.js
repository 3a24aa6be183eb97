import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { resolve } from 'node:path';
import which from 'which';
import firebaseConfig from '../../firebase.json';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports';
import { exitWithMessage, OFFLINE_ENVIRONMENT } from './processes';

const PREREQUISITES = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
};

async function isPortFree(port, host) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

async function checkPrerequisites(ports, host) {
  for (const [command, message] of Object.entries(PREREQUISITES)) {
    if (!which.sync(command, { nothrow: true })) {
      exitWithMessage(message);
    }
  }
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port, host))) {
      exitWithMessage(`Port ${port} is busy. Free it, or set FUTABA_PORT to another first port.`);
    }
  }
}

/** Only the emulators that the app calls use `host`. The others always stay on loopback. */
function createEmulatorConfig(ports, host) {
  const onLoopback = (name) => [name, { host: LOOPBACK_HOST, port: ports[name] }];
  return {
    ...Object.fromEntries(['hub', 'logging', 'eventarc', 'tasks'].map(onLoopback)),
    auth: { host, port: ports.auth },
    functions: { host, port: ports.functions },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    ui: { enabled: false },
  };
}

/** Starts the emulators, runs the shell command `command`, stops them and exits with its code. */
export async function runWithEmulators(command, { basePort, host = LOOPBACK_HOST } = {}) {
  const ports = getPorts(basePort);
  await checkPrerequisites(ports, host);

  // The CLI resolves paths from its configuration file, and finds its hub through TMPDIR.
  const configPath = `firebase.${ports.app}.json`;
  const temporaryDirectory = resolve(`build/tmp/${ports.app}`);
  const emulators = createEmulatorConfig(ports, host);
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  mkdirSync(temporaryDirectory, { recursive: true });

  const options = ['--config', configPath, '--project', PROJECT_ID, '--log-verbosity', 'QUIET'];
  const child = spawn(
    'firebase',
    ['emulators:exec', ...options, '--only', 'auth,firestore,functions', command],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        FUTABA_PORT: String(ports.app),
        TMPDIR: temporaryDirectory,
        // Each concurrent invocation is a process, and the default allows 50.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );

  // Ctrl-C reaches the CLI through the terminal; this process only waits for its shutdown.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  rmSync(configPath, { force: true });
  process.exit(exitCode ?? 1);
}
