import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config.mts';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../.local/screen-results',
  globalSetup: '../e2e/support/buildApp.ts',
});
