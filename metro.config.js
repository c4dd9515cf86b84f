const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Build output and media are large and change often, so Metro neither crawls nor watches them.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](server[\\/]target|dev[\\/]\.data|(dev|dashboard)[\\/]dist|screenshots|test-results)([\\/]|$)/,
].flat();

module.exports = config;
