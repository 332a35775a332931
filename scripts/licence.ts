// The publisher's tool: creates the signing key pair, and issues licence files with it.
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve, sep } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { getLocalDate } from '../src/domain/date';
import { generateKeyPair, signLicence } from './licence-signing';

const USAGE = `Usage:
  npm run licence -- keygen --key <key file>
  npm run licence -- issue --key <key file> --licensee <name> --output <licence file> [--token <order reference>]`;

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const KEY_FILE_SCHEMA = v.object({ privateKey: v.pipe(v.string(), v.hexadecimal()) });

const OPTIONS = {
  key: { type: 'string' },
  licensee: { type: 'string' },
  output: { type: 'string' },
  token: { type: 'string' },
} as const;

type Options = Partial<Record<keyof typeof OPTIONS, string>>;

function requireOption(options: Options, name: keyof Options): string {
  const value = options[name];
  if (value === undefined) throw new Error(`--${name} is required\n${USAGE}`);
  return value;
}

async function createKeyFile(options: Options): Promise<void> {
  const keyPath = resolve(requireOption(options, 'key'));
  if (keyPath.startsWith(PROJECT_DIRECTORY + sep)) {
    throw new Error(`--key must be outside the project directory, so that it cannot be committed: ${keyPath}`);
  }
  const keyPair = await generateKeyPair(crypto.subtle);
  writeFileSync(keyPath, JSON.stringify(keyPair, null, 2), { flag: 'wx', mode: 0o600 });
  console.log(`EXPO_PUBLIC_LICENCE_PUBLIC_KEY=${keyPair.publicKey}`);
}

async function issueLicence(options: Options): Promise<void> {
  const licensee = requireOption(options, 'licensee');
  const outputPath = requireOption(options, 'output');
  const { privateKey } = v.parse(KEY_FILE_SCHEMA, JSON.parse(readFileSync(requireOption(options, 'key'), 'utf8')));
  const licence = { licensee, issuedOn: getLocalDate(Date.now()), purchaseToken: options.token ?? randomUUID() };
  writeFileSync(outputPath, await signLicence(crypto.subtle, privateKey, licence), { flag: 'wx' });
  console.log(`Wrote ${outputPath}`);
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const command = positionals.join(' ');
  if (command === 'keygen') return createKeyFile(values);
  if (command === 'issue') return issueLicence(values);
  throw new Error(`Unknown command "${command}"\n${USAGE}`);
}

runCommand().catch((error: Error) => {
  console.error(v.isValiError(error) ? v.summarize(error.issues) : error.message);
  process.exitCode = 1;
});
