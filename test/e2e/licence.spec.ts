import { expectText, fillField, openMenuItem, pressButton, pressDevControl, startBusiness } from './support/app';
import { test } from './support/fixtures';

test('a bought licence moves to a new phone offline', async ({ page }) => {
  await startBusiness(page);
  await openMenuItem(page, 'Licence');
  await pressButton(page, 'Buy');
  await pressButton(page, /^Export licence file/);
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Save' }).click();
  const licencePath = await (await downloadEvent).path();

  await pressDevControl(page, 'Start as a new phone');
  await fillField(page, 'Business name', 'Harbour Fresh Fish');
  await pressButton(page, 'Start');
  await pressDevControl(page, 'Offline');
  await openMenuItem(page, 'Licence');
  await expectText(page, 'This phone has no licence');
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, /^Import licence file/);
  await (await chooserEvent).setFiles(licencePath);

  await expectText(page, 'Licensed');
});
