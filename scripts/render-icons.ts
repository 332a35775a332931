// Renders the app's icons from assets/mark.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { BRAND_COLOR } from '../app.config';
import { findChromium } from './find-chromium';

const IMAGE_PIXELS = 1024;
const IMAGES = [
  { path: 'assets/icon.png', markPercent: 72, background: BRAND_COLOR },
  // Android masks an adaptive icon: only a central circle of 61% is always visible.
  { path: 'assets/adaptive-icon.png', markPercent: 52, background: 'transparent' },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_PIXELS, height: IMAGE_PIXELS } });
  for (const { path, markPercent, background } of IMAGES) {
    await page.setContent(
      `<body style="margin: ${(100 - markPercent) / 2}%; background: ${background}">${mark}</body>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
