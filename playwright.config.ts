import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const STATIC_PREVIEW_URL = 'http://localhost:4173';
/** A preview that is already running, such as `npm run dev`. Without it a static build is served. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: runningPreviewUrl ?? STATIC_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    // Without a GPU, software compositing is much faster than an emulated one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu-compositing'] },
  },
  projects: [
    { name: 'preview', testDir: 'e2e/preview' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'npm run export:preview && npm run serve:preview',
        url: STATIC_PREVIEW_URL,
        timeout: 900_000,
      },
});
