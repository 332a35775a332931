import { expect } from '@playwright/test';
import { pressButton, startWithSampleBooks } from './support/app';
import { test } from './support/fixtures';
import { getRow } from './support/trading';

test('the customer picker scrolls to its last customer', async ({ page }) => {
  await startWithSampleBooks(page);
  await pressButton(page, 'New sale');
  await getRow(page, 'Neela Fish Stall').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(getRow(page, 'Sunrise Snack Bar')).toBeInViewport({ timeout: 200 });
  }).toPass();
});
