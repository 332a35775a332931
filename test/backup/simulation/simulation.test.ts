import { runBackupSimulation } from './run-simulation';

test('two phones and their Drive keep every promise through months of random use', async () => {
  const { acceptedCounts } = await runBackupSimulation({ seed: 1, operationCount: 200 });
  expect(Object.keys(acceptedCounts)).toEqual(
    expect.arrayContaining(['restoreFromDrive', 'undoRestore', 'sellOffline']),
  );
});
