import { execFileSync } from 'node:child_process';
import { webcrypto } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { verifyLicenceFile } from '../../src/licence/licence-file';
import { createTemporaryDirectory } from '../support/temporary-directories';

const directory = createTemporaryDirectory();

function runScript(...args: string[]) {
  const options = { encoding: 'utf8', stdio: 'pipe' } as const;
  return execFileSync(process.execPath, ['--import', 'tsx', 'scripts/licence.ts', ...args], options);
}

test('an issued licence verifies against the printed public key', async () => {
  const keyPath = join(directory, 'key.json');
  const outputPath = join(directory, 'issued.licence');
  const publicKey = runScript('keygen', '--key', keyPath).replace('EXPO_PUBLIC_LICENCE_PUBLIC_KEY=', '').trim();
  runScript('issue', '--key', keyPath, '--licensee', 'M/s Ali & Sons', '--token', 'order-9', '--output', outputPath);

  expect(await verifyLicenceFile(webcrypto, publicKey, readFileSync(outputPath))).toMatchObject({
    licensee: 'M/s Ali & Sons',
    purchaseToken: 'order-9',
  });
});

test('keygen never overwrites a key', () => {
  const keyPath = join(directory, 'existing.json');
  writeFileSync(keyPath, 'existing key');

  expect(() => runScript('keygen', '--key', keyPath)).toThrow('already exists');
  expect(readFileSync(keyPath, 'utf8')).toBe('existing key');
});

test('keygen rejects a path inside the project', () => {
  expect(() => runScript('keygen', '--key', 'key.json')).toThrow('--key must be outside the project directory');
});
