import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { createTemporaryDirectory } from '../support/temporary-directories';

/** Bundles `fileName` of this directory before the tests run, and returns a function that starts it in a new process. */
export function createProcessSpawner(fileName: string) {
  const bundlePath = join(createTemporaryDirectory(), 'bundle.cjs');
  beforeAll(() => {
    buildSync({
      entryPoints: [join(__dirname, fileName)],
      outfile: bundlePath,
      bundle: true,
      minify: true,
      platform: 'node',
      external: ['@photostructure/sqlite'],
    });
  });

  return (...args: string[]) =>
    spawn(process.execPath, [bundlePath, ...args], {
      env: { ...process.env, NODE_PATH: join(__dirname, '../../node_modules') },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
}
