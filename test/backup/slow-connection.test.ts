import type { DriveFault } from '../fakes/drive/fake-drive';
import { launchNewPhone, launchTradingPhone, readBusinessTables, storeRandomLogo } from './backup-phone';

/** The size of a year's archive. */
const ARCHIVE_BYTES = 2_800_000;
const DROPS: DriveFault[] = ['requestLost', 'responseLost', 'bodyCut', 'hang'];

/** 128 kbit/s on the phone's own clock, with every third request dropped in one way after another. */
function slowDownDrive({ drive, phone }) {
  let requestCount = 0;
  drive.connection = { bitsPerSecond: 128_000, wait: async (durationMs) => phone.clock.advanceTime(durationMs) };
  drive.getFault = () => (++requestCount % 3 === 0 ? DROPS[(requestCount / 3) % DROPS.length] : undefined);
}

test("an archive of a year's size backs up and restores at 128 kbit/s with dropped connections", async () => {
  const app = await launchTradingPhone();
  await storeRandomLogo(app, ARCHIVE_BYTES);
  slowDownDrive(app);
  await app.service.backUpNow();
  expect(await app.getStatus()).toMatchObject({ failure: null, isPending: false });
  expect(app.phone.clock.getMonotonicTime()).toBeGreaterThan(175_000);

  app.drive.getFault = () => undefined;
  const newPhone = await launchNewPhone(app.drive);
  const [source] = await newPhone.listBackups();
  slowDownDrive(newPhone);
  await newPhone.service.restoreBooks(source);
  expect(await readBusinessTables(newPhone.books)).toEqual(await readBusinessTables(app.books));
});
