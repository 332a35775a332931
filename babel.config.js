module.exports = {
  // By default the React Compiler leaves a function that it cannot compile unmemoized, silently.
  presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]],
};
