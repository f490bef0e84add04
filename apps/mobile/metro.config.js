const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's QR decoder is WebAssembly, and its fonts are WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

// A module runs when it is first used, and not when the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
