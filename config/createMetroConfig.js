const { getDefaultConfig } = require('expo/metro-config');

// Without this, @respruce/rules would resolve the server's copy of date-fns and ship it twice.
const SERVER_PACKAGES_PATTERN = /[/\\]server[/\\]node_modules[/\\].*/;

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.blockList = [config.resolver.blockList, SERVER_PACKAGES_PATTERN].flat();
  return config;
};
