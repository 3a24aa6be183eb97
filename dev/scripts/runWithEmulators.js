// Usage: runWithEmulators.js <command> [arguments…]
import { runWithEmulators } from './emulators';

const quoteArgument = (text) => `'${text.replaceAll("'", "'\\''")}'`;

runWithEmulators(process.argv.slice(2).map(quoteArgument).join(' '));
