const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
  // On the web react-native-screens hides a covered screen with `display: none`. A list there then measures every
  // row as zero and mounts them all. React Navigation falls back to plain views without it.
  if (platform === 'web' && name === 'react-native-screens') {
    return { type: 'sourceFile', filePath: require.resolve('./absent-module.js') };
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
