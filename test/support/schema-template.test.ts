import { getSchemaVersion, migrateDatabase } from '../../src/books/migrations/migrate';
import { openNodeSqlite } from './node-sqlite';
import { applySchemaTemplate } from './schema-template';

async function readContents(driver) {
  const objects = await driver.query('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
  const tables = objects.filter(({ type }) => type === 'table');
  const rows = await Promise.all(tables.map(({ name }) => driver.query(`SELECT * FROM "${name}"`)));
  return { objects, rows, version: await getSchemaVersion(driver) };
}

test('the template gives the same database as the migrations', async () => {
  const migratedDriver = openNodeSqlite();
  await migrateDatabase(migratedDriver);
  const copiedDriver = await applySchemaTemplate(openNodeSqlite());
  expect(await readContents(copiedDriver)).toEqual(await readContents(migratedDriver));
});
