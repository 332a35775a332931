import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { memoize } from '../../src/lib/memoize';

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for each element. Run a file alone to see more than a failure's own line.
Error.stackTraceLimit = process.env.TEST_FILE_PATHS ? 1 : 10;
// The preset makes it a jest.fn(), which records each of React's calls.
performance.now = Date.now;

// Each getter of react-native calls require(), which Jest resolves again every time.
const reactNative = jest.requireActual('react-native');
for (const [name, { get, configurable }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  if (get && configurable) Object.defineProperty(reactNative, name, { get: memoize(get) });
}

// The automatic cleanup first yields to the event loop, where the app's pending timers update it outside act().
afterEach(cleanupAsync);
