import { resolve } from 'node:path';
import which from 'which';
import { getPorts, LOOPBACK_HOST } from '../../dev/ports';

const ROOT_DIRECTORY = resolve(__dirname, '../..');
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const TIME_ZONE = 'Asia/Tokyo';

// The seed data is built in this process, and its days must match the browser's.
process.env.TZ = TIME_ZONE;

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return path;
}

const { app: port } = getPorts();

/** The Playwright settings shared by end-to-end tests, screenshots and benchmarks. */
export const BROWSER_CONFIG = {
  outputDir: resolve(ROOT_DIRECTORY, 'build/playwright'),
  reporter: 'list',
  // Seeding a large family turns triggers off for the whole emulator.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${port}`,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`],
    },
  },
  webServer: {
    command: `npx sirv build/preview --host ${LOOPBACK_HOST} --port ${port} --etag --quiet`,
    cwd: ROOT_DIRECTORY,
    url: `http://${LOOPBACK_HOST}:${port}`,
  },
};
