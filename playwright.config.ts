import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/support/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'tsx scripts/serve-preview.ts', port: PORT },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    ...(['light', 'dark'] as const).map((colorScheme) => ({
      name: colorScheme,
      testDir: 'tests/screenshots',
      use: { colorScheme, deviceScaleFactor: 2 },
    })),
    { name: 'small', testDir: 'tests/screenshots', use: { viewport: { width: 320, height: 568 } } },
    {
      name: 'tablet',
      testDir: 'tests/screenshots',
      use: { viewport: { width: 820, height: 1180 } },
    },
  ],
});
