const { createTransformer } = require('babel-jest').default;

const transformer = createTransformer({
  configFile: require.resolve('../../mobile/babel.config.js'),
});

module.exports = {
  process: transformer.process,
  // The key omits Jest's configuration, so that the Android run reuses the iOS run's output.
  getCacheKey: (source, path, options) =>
    transformer.getCacheKey(source, path, { ...options, configString: '' }),
};
