import { webcrypto } from 'node:crypto';
import { join } from 'node:path';
import { BOOKS_FILE_NAME } from '../../src/books/books';
import type { Business } from '../../src/domain/business';
import type { WebCrypto } from '../../src/ports/device';
import type { Ports } from '../../src/ports/ports';
import { createFakeBackupPorts } from '../fakes/backup-ports';
import { createFakeContacts } from '../fakes/contacts';
import {
  createFakeBackButton,
  createFakeClock,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakeNetwork,
} from '../fakes/device';
import { createFakePickers, createFakeSharing } from '../fakes/files';
import { createFakeSecurityPorts } from '../fakes/security-ports';
import { openNodeSqlite } from './node-sqlite';

import { createTemporaryDirectory } from './temporary-directories';
import { createTestBooks, NOW } from './test-books';

/** The ports of one phone. Its database files are real and outlive a restart of the app. */
export function createTestPhone() {
  const directory = createTemporaryDirectory();
  const ports = {
    openDatabase: async (fileName: string) => openNodeSqlite(join(directory, fileName)),
    clock: createFakeClock(NOW),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(),
    backButton: createFakeBackButton(),
    haptics: { playFeedback() {} },
    keepAwake: createFakeKeepAwake(),
    crypto: webcrypto as unknown as WebCrypto,
    sharing: createFakeSharing(),
    pickers: createFakePickers(),
    contacts: createFakeContacts(),
    backup: createFakeBackupPorts(),
    security: createFakeSecurityPorts(),
    privacyPolicyUrl: null,
  } satisfies Ports;
  return { ...ports, directory };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Onboards `phone` through a connection of its own, for seeding the books and for asserting on them. */
export async function openPhoneBooks(phone: TestPhone, business?: Partial<Business>) {
  const driver = await phone.openDatabase(BOOKS_FILE_NAME);
  return createTestBooks({ business, driver, clock: phone.clock });
}
