import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup first yields to the event loop, where the app's pending timers update it outside act().
afterEach(cleanupAsync);
