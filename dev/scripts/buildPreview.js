// Exports the dev entry for the browser into build/preview, for end-to-end tests and benchmarks.
import { renameSync, rmSync, mkdirSync } from 'node:fs';
import { runExpo } from './processes';

runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { cwd: 'dev' });

// Expo writes only inside its project directory.
rmSync('build/preview', { recursive: true, force: true });
mkdirSync('build', { recursive: true });
renameSync('dev/dist', 'build/preview');
