import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const port = Number(process.env.E2E_PORT ?? 8090);
const baseURL = `http://127.0.0.1:${port}`;
// Expo would read a project directory that follows --no-minify as that flag's value.
const BUILD_COMMAND = 'node scripts/expo.mjs export --platform web --no-minify --max-workers 2 --output-dir dist dev';

/**
 * Chromium starts a renderer for the address bar's popups in every window, which costs as much as loading the app.
 * It reads only the last --disable-features, so the rest repeats Playwright's entries that matter to these tests.
 */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** A page lives for seconds, which repays neither V8's top compiler tiers nor its helper threads. */
const V8_FLAGS = '--no-turbofan --liftoff-only --single-threaded-gc --min-semi-space-size=32';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  // A journey that passes only on its second attempt is reported as flaky, with the first attempt's error.
  retries: 1,
  // The other checks of `npm test` share the cores.
  timeout: 300_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 40_000,
    viewport: { width: 360, height: 740 },
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', `--js-flags=${V8_FLAGS}`, `--disable-features=${DISABLED_FEATURES.join()}`],
    },
  },
  webServer: {
    command: `${BUILD_COMMAND} && sirv dev/dist --quiet --maxage 3600 --host 127.0.0.1 --port ${port}`,
    url: baseURL,
    timeout: 1_200_000,
  },
});
