import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from './e2e/support/browserConfig';

export default defineConfig({
  ...BROWSER_CONFIG,
  testDir: 'e2e',
  testMatch: '*.spec.js',
});
