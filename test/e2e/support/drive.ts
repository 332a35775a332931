import type { Page } from '@playwright/test';
import { expectText, openMenuItem, pressButton } from './app';

export async function connectDrive(page: Page) {
  await openMenuItem(page, 'Backup');
  await pressButton(page, 'Sign in to Google');
  await expectText(page, 'Everything is safe on Google Drive');
}

export async function restoreNewestBackup(page: Page, { isRecovery = false } = {}) {
  await pressButton(page, 'Restore from Drive');
  await pressButton(page, 'Sign in to Google');
  await pressButton(page, /Newest/);
  await pressButton(page, 'Restore');
  if (isRecovery) await pressButton(page, 'Go on without a PIN');
  await pressButton(page, 'Done');
  await expectText(page, 'Total outstanding');
}
