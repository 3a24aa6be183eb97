// Exports the production entry for iOS and Android, and checks each bundle's sources and size.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { exitWithMessage, runExpo } from './processes';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|benchmarks)\/|node_modules\/react-native-web\//;

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8'));
  const byteCount = statSync(join(directory, mapName.replace(/\.map$/, ''))).size;

  if (!sources.some((source) => /^\/?App\.js$/.test(source))) {
    exitWithMessage(`The ${platform} source map does not list App.js relative to the project.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    exitWithMessage(`The ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}.`);
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, no development sources`);
}

runExpo([
  'export',
  ...['--platform', 'ios', '--platform', 'android'],
  ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);
['ios', 'android'].forEach(checkBundle);
