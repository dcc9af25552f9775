const { createTransformer: createBabelTransformer } = require('babel-jest');

/**
 * babel-jest with one cache for iOS and Android. Babel's output depends on the platform only where
 * it inlines `process.env.EXPO_OS`, but babel-jest's cache key covers the caller and Jest's config.
 */
function createTransformer({ caller }) {
  const platformTransformer = createBabelTransformer({ caller });
  const sharedTransformer = createBabelTransformer({ caller: { ...caller, platform: 'ios' } });
  const selectTransformer = (source) =>
    source.includes('EXPO_OS') ? platformTransformer : sharedTransformer;
  return {
    process: (source, sourcePath, options) =>
      selectTransformer(source).process(source, sourcePath, options),
    getCacheKey: (source, sourcePath, options) =>
      selectTransformer(source).getCacheKey(source, sourcePath, { ...options, configString: '' }),
  };
}

module.exports = { createTransformer };
