const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isScreenTest = (test) => test.path.endsWith('.tsx');

/** Starts one screen test first and the others last, so that only one worker fills Babel's cache for the app. */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(isScreenTest);
    const otherTests = sortedTests.filter((test) => !isScreenTest(test));
    return [...screenTests.slice(0, 1), ...otherTests, ...screenTests.slice(1)];
  }
};
