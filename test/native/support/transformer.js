const { createTransformer: createBabelTransformer } = require('babel-jest');

/**
 * babel-jest with one cache for iOS and Android. Babel's output depends on the platform only where
 * it inlines `process.env.EXPO_OS`, but babel-jest's cache key covers the whole project config.
 */
function createTransformer(babelOptions) {
  const transformer = createBabelTransformer(babelOptions);
  const { platform, ...sharedCaller } = babelOptions.caller;
  return {
    process: transformer.process,
    getCacheKey(source, sourcePath, options) {
      const configString = JSON.stringify([sharedCaller, source.includes('EXPO_OS') && platform]);
      return transformer.getCacheKey(source, sourcePath, { ...options, configString });
    },
  };
}

module.exports = { createTransformer };
