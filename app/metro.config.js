const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so opening Home does not pay for every other screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

const root = path.dirname(__dirname).replace(/[^\w]/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${root}[\\\\/](dist|data|scratch|test-results)[\\\\/]`),
].flat();

module.exports = config;
