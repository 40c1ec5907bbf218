import { defineConfig } from '@playwright/test';
import config from '../../playwright.config.ts';
import { launchOptions } from '../support/chromium.ts';

// Hinting spaces letters unevenly on Linux, as no phone would.
const args = [...launchOptions.args, '--font-render-hinting=none'];

export default defineConfig(config, {
  testDir: '.',
  testMatch: '*.shots.ts',
  use: { launchOptions: { ...launchOptions, args } },
});
