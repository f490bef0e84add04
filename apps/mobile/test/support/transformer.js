const babelJest = require('babel-jest');

// The testing library adds its hooks as it loads, which has to be before the first test.
const lazyImports = (name) => !name.startsWith('@testing-library/');

/** Compiles as Metro does for a phone: for Hermes, with each module loaded when it is first used. */
exports.createTransformer = ({ platform }) =>
  babelJest.createTransformer({
    configFile: false,
    presets: [['babel-preset-expo', { lazyImports }]],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
