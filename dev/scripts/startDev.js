// Starts the emulators, then serveDev.js. `--lan` opens them to a phone on the same network.
import { DEV_BASE_PORT, LOOPBACK_HOST } from '../ports';
import { runWithEmulators } from './emulators';

const isLan = process.argv.includes('--lan');

runWithEmulators(`tsx dev/scripts/serveDev.js ${isLan ? 'lan' : 'localhost'}`, {
  basePort: Number(process.env.FUTABA_PORT ?? DEV_BASE_PORT),
  host: isLan ? '0.0.0.0' : LOOPBACK_HOST,
});
