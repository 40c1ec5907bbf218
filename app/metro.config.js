const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships with the app.
config.resolver.assetExts.push('wasm');

const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, bundle, ...rest) => {
  if (!bundle.dev && bundle.platform !== 'web' && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      'A release for phones needs EXPO_PUBLIC_API_URL, the server’s https:// address. See docs/phones.md.',
    );
  }
  return getTransformOptions(entries, bundle, ...rest);
};

module.exports = config;
