const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

// Metro starts sooner when it skips native sources and build output.
const ROOT_PATTERN = phoneConfig.projectRoot.replace(/\W/g, '\\$&');
const OUTPUT_PATTERN = 'build|test-results';
const NATIVE_PATTERN = '(.*/)?(android|apple|ios|ReactAndroid|ReactCommon)';
const UNWATCHED_PATH_PATTERN = new RegExp(
  `^${ROOT_PATTERN}/(${OUTPUT_PATTERN}|${NATIVE_PATTERN})(/|$)`,
);

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    blockList: [UNWATCHED_PATH_PATTERN],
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
