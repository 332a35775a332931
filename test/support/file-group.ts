// Runs the test files in TEST_FILE_PATHS in one sandbox. See scripts/run-jest.ts.
import { relative } from 'node:path';
import { closeOpenDatabases } from './node-sqlite';

function cleanUpTestFile() {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
  closeOpenDatabases();
}

for (const filePath of JSON.parse(process.env.TEST_FILE_PATHS)) {
  describe(relative('.', filePath), () => {
    jest.requireActual(filePath);
    afterAll(cleanUpTestFile);
  });
}
