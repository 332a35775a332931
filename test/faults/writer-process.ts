// Writes to the database named by its argument until it is killed, and prints each entry's id after its commit.
import { writeSync } from 'node:fs';
import { openNodeSqlite } from '../support/node-sqlite';
import { createTestBooks, TODAY } from '../support/test-books';

const STDOUT_DESCRIPTOR = 1;

/** Unbuffered, so that a kill cannot discard the line. */
function reportSaved(entryId: number) {
  writeSync(STDOUT_DESCRIPTOR, `${entryId}\n`);
}

async function writeUntilKilled(databasePath: string) {
  const { addCustomer, addSale, addPayment } = await createTestBooks({ driver: openNodeSqlite(databasePath) });
  const customerId = await addCustomer();
  while (true) {
    reportSaved(await addSale(customerId, TODAY, 500));
    reportSaved(await addPayment(customerId, TODAY, 300));
  }
}

void writeUntilKilled(process.argv[2]);
