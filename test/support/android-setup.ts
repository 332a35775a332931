import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
// The preset makes it a jest.fn(), which records each of React's calls.
performance.now = Date.now;

// The automatic cleanup first yields to the event loop, where the app's pending timers update it outside act().
afterEach(cleanupAsync);
