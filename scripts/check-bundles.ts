// Exports the Android and iOS bundles, and fails if either contains a project file from outside src/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^\/?(dev|test|bench|scripts)\//;

function listBundledSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => (JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Each worker loads and warms up Babel separately, and the other checks of `npm test` use the remaining cores.
const exportFlags = ['--max-workers', '2', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
execFileSync(process.execPath, ['scripts/expo.mjs', 'export', ...platformFlags, ...bytecodeFlags, ...exportFlags], {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.some((source) => /^\/?src\/shell\/app\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/shell/app.tsx: its path format has changed`);
  }
  const forbidden = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbidden.length > 0) throw new Error(`The ${platform} bundle contains ${forbidden.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or scripts/`);
}
