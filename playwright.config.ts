import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { defineConfig } from '@playwright/test'

import { findChromium } from './dev/findChromium'
import {
  CLOUD_FAKES_URL,
  E2E_PORTS,
  getDatabaseUrl,
  PREVIEW_URL,
  SERVER_URL,
} from './e2e/support/environment'

const previewDirectory = join(tmpdir(), `earshot-preview-${E2E_PORTS.preview}`)

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${E2E_PORTS.server}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench/app', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
  webServer: [
    {
      command: `poetry run python -m dev --port ${E2E_PORTS.server}`,
      cwd: 'server',
      // Empty credentials select the simulator, whatever the developer's shell has set.
      env: { DATABASE_URL: getDatabaseUrl(), TELEGRAM_API_ID: '', TELEGRAM_API_HASH: '' },
      url: `${SERVER_URL}/health/ready`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
      timeout: 120_000,
    },
    {
      command: `tsx dev/cloudFakes/main.ts --port ${E2E_PORTS.cloudFakes}`,
      url: `${CLOUD_FAKES_URL}/health`,
    },
    {
      command: [
        `vite build dev/preview --outDir "${previewDirectory}" --emptyOutDir --logLevel warn`,
        `vite preview dev/preview --outDir "${previewDirectory}" --port ${E2E_PORTS.preview}`,
      ].join(' && '),
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  ],
})
