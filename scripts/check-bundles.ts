// Exports the Android and iOS bundles. babel.config.js and metro.config.js say what else fails that build.
import { execFileSync } from 'node:child_process';

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformFlags = ['--platform', 'android', '--platform', 'ios'];

execFileSync(process.execPath, ['scripts/expo.mjs', 'export', ...platformFlags, ...bytecodeFlags], {
  stdio: 'inherit',
});
