const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Keeps the server's virtual environment out of Metro's file watcher.
  resolver: { blockList: [/\/server\/\.(venv|mypy_cache)\//] },
});
