const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines RELAY_URL, so a cached transform is valid for one value only.
  cacheVersion: `RELAY_URL=${process.env.RELAY_URL ?? ''}`,
  resolver: {
    // Metro's default order has json before ts, which resolves './yaku' to yaku.json, not yaku.ts.
    sourceExts: ['js', 'jsx', 'ts', 'tsx', 'json'],
  },
});
