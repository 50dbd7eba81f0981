const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    // Metro neither crawls nor watches native sources and build output.
    blockList: [
      /[/\\](?:android|apple|ios|ReactAndroid|ReactCommon|\.git|test-results)(?:[/\\].*)?$/,
    ],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/cjs/modules/AssetRegistry',
    // The default is an absolute path. It is part of the cache key, so each
    // checkout would transform every module again.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
