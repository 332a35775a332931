import { OPERATIONS } from './arbitraries';
import { runSimulation } from './run-simulation';

test('the books agree with the model through random trading that uses every command', async () => {
  const { acceptedCounts } = await runSimulation({ seed: 2, operationCount: 2000 });
  expect(Object.keys(acceptedCounts).sort()).toEqual(Object.keys(OPERATIONS).sort());
});
