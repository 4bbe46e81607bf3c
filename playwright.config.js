import { defineConfig } from '@playwright/test'
import { launchOptions } from './dev/driver/chromium.js'
import { TABLET } from './dev/driver/pilot.js'

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 15000,
    viewport: TABLET,
    timezoneId: 'Australia/Sydney',
    screenshot: 'only-on-failure',
  },
})
