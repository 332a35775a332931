// Runs each Jest project in one sandbox, because loading and warming up the app for every file costs as much as the tests.
// Jest's worker pool is not used: it force-exits a worker that takes over 500 ms to free its heap.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename, dirname, relative } from 'node:path';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

const PROJECTS = ['android', 'core', 'new-york'];
const MODULE_REGISTRY_CALL = /\bjest\.(mock|doMock|resetModules|isolateModules)/;

function listTestFiles(project: string): string[] {
  const args = [require.resolve('jest/bin/jest'), '--listTests', '--json', `--selectProjects=${project}`];
  return (JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8', stdio: 'pipe' })) as string[]).sort();
}

/** The adapters' tests change the state of the device modules. */
function needsOwnSandbox(filePath: string): boolean {
  return basename(dirname(filePath)) === 'phone' || MODULE_REGISTRY_CALL.test(readFileSync(filePath, 'utf8'));
}

function buildCommand(project: string): ConcurrentlyCommandInput {
  const jestCommand = `jest --runInBand --verbose=false --selectProjects=${project}`;
  const filePaths = listTestFiles(project);
  const isolatedPaths = filePaths.filter(needsOwnSandbox).map((filePath) => relative('.', filePath));
  const commands = [`${jestCommand} --testMatch="**/test/support/file-group.ts"`];
  if (isolatedPaths.length > 0) commands.push(`${jestCommand} --runTestsByPath ${isolatedPaths.join(' ')}`);
  return {
    name: project,
    command: commands.join(' && '),
    env: { TEST_FILE_PATHS: JSON.stringify(filePaths.filter((filePath) => !needsOwnSandbox(filePath))) },
  };
}

concurrently(PROJECTS.map(buildCommand)).result.catch(() => (process.exitCode = 1));
