// Opens the database named by its first argument, and is killed before the statement whose index is its second.

import { openBooks } from '../../src/books/books';
import { createFakeClock } from '../fakes/device';
import { openNodeSqlite } from '../support/node-sqlite';
import { NOW } from '../support/test-books';

async function upgradeUntilKilled(databasePath: string, killIndex: number) {
  const sqlite = openNodeSqlite(databasePath);
  let statementIndex = 0;
  async function query(statement, parameters) {
    if (statementIndex++ === killIndex) process.kill(process.pid, 'SIGKILL');
    // A small cache spills uncommitted pages to the file, as the upgrade of large books does.
    await sqlite.query('PRAGMA cache_size = 1');
    return sqlite.query(statement, parameters);
  }
  await openBooks({ ...sqlite, query }, createFakeClock(NOW));
}

void upgradeUntilKilled(process.argv[2], Number(process.argv[3]));
