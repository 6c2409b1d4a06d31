const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so opening Home does not pay for every other screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The same icons as plain SVG, which a browser draws several times faster than through react-native-svg.
config.resolver.resolveRequest = (context, name, platform) => {
  const forWeb = name.replace(/^lucide-react-native\/icons\/(.+)/, 'lucide-react/dist/esm/icons/$1.mjs');
  return context.resolveRequest(context, platform === 'web' ? forWeb : name, platform);
};

const root = path.dirname(__dirname).replace(/[^\w]/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${root}[\\\\/](dist|data|scratch|test-results)[\\\\/]`),
].flat();

module.exports = config;
