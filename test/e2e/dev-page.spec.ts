import { expect } from '@playwright/test';
import { expectText, openMenuItem, pressDevControl, startBusiness } from './support/app';
import { isolatedTest, test } from './support/fixtures';

test('the books survive a reload', async ({ page }) => {
  await startBusiness(page);
  await page.reload();
  await expectText(page, 'Harbour Fresh Fish');
});

test('a new phone starts at onboarding', async ({ page }) => {
  await startBusiness(page);
  await pressDevControl(page, 'Start as a new phone');
  await expectText(page, 'Set up your books');
});

test('system back leaves a pushed screen', async ({ page }) => {
  await startBusiness(page);
  await openMenuItem(page, 'Settings');
  await expectText(page, 'Rounding');
  await pressDevControl(page, 'Press system back');
  await expectText(page, 'Audit log');
});

isolatedTest('a second tab gets a plain message', async ({ page, context }) => {
  await startBusiness(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('already open in another tab')).toBeVisible();
});

isolatedTest('a second tab opens the books once the first has closed', async ({ page, context }) => {
  await startBusiness(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await secondPage.getByText('already open in another tab').waitFor();
  await page.close();
  await expectText(secondPage, 'Harbour Fresh Fish');
});
