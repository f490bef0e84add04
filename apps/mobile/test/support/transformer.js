const babelJest = require('babel-jest');

/** Compiles as Metro does for a phone: for Hermes, with each module loaded when it is first used. */
exports.createTransformer = ({ platform }) =>
  babelJest.createTransformer({
    configFile: false,
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
    // A test needs its imports, and the hooks that they add, before it starts.
    overrides: [{ test: './test', presets: [['babel-preset-expo', { lazyImports: false }]] }],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
