const DefaultSequencer = require('@jest/test-sequencer').default;

// Workers that start screen tests together each compile the whole app. One starts early and fills the shared cache.
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(({path}) => path.endsWith('.tsx'));
    const otherTests = sortedTests.filter(test => !screenTests.includes(test));
    return [...screenTests.slice(0, 1), ...otherTests, ...screenTests.slice(1)];
  }
};
