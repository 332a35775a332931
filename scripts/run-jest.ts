// Runs many test files in one sandbox, because loading and warming up the app for every file costs as much as the tests.
// Jest's worker pool is not used: it force-exits a worker that takes over 500 ms to free its heap.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

const MODULE_REGISTRY_CALL = /\bjest\.(mock|doMock|resetModules|isolateModules)/;

function listTestFiles(project: string): string[] {
  const args = [require.resolve('jest/bin/jest'), '--listTests', '--json', `--selectProjects=${project}`];
  return (JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8', stdio: 'pipe' })) as string[]).sort();
}

/** The adapters' tests change the state of the device modules. Starting a process is slow from a large heap. */
function needsOwnSandbox(filePath: string): boolean {
  return (
    /\/test\/(phone|build)\/|process-kill/.test(filePath) || MODULE_REGISTRY_CALL.test(readFileSync(filePath, 'utf8'))
  );
}

function buildJestCommand(project: string, flags: string): string {
  return `jest --runInBand --verbose=false --selectProjects=${project} ${flags}`;
}

/** Returns a command for each of `groupCount` sandboxes, and then one for the files that need their own. */
function listCommands(project: string, groupCount: number): ConcurrentlyCommandInput[] {
  const filePaths = listTestFiles(project);
  const groupedPaths = filePaths.filter((filePath) => !needsOwnSandbox(filePath));
  const isolatedPaths = filePaths.filter(needsOwnSandbox).map((filePath) => relative('.', filePath));
  const groups = Array.from({ length: groupCount }, (_, groupIndex) => ({
    name: project,
    command: buildJestCommand(project, '--testMatch="**/test/support/file-group.ts"'),
    env: { TEST_FILE_PATHS: JSON.stringify(groupedPaths.filter((_, index) => index % groupCount === groupIndex)) },
  }));
  if (isolatedPaths.length === 0) return groups;
  return [
    ...groups,
    { name: project, command: buildJestCommand(project, `--runTestsByPath ${isolatedPaths.join(' ')}`) },
  ];
}

const screenCommands = listCommands('android', 2);
// Only one command of screen tests starts at first, so that it alone fills Babel's cache.
const commands = [
  ...screenCommands.slice(0, 1),
  ...listCommands('core', 2),
  ...screenCommands.slice(1),
  ...listCommands('new-york', 1),
];
concurrently(commands, { maxProcesses: 3 }).result.catch(() => (process.exitCode = 1));
