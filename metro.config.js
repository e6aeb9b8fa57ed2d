const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Keeps the server's virtual environment out of Metro's file watcher.
  resolver: { blockList: [/\/server\/\.(venv|mypy_cache)\//] },
  // Only `npm run bundle` minifies, to measure the size; Gradle and Xcode leave it to Hermes.
  // Terser's compression is most of the minifier's time, and removes about 5% of the code.
  transformer: { minifierConfig: { ...defaultConfig.transformer.minifierConfig, compress: false } },
});
