const { resolver } = require('@battigia/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = resolver.assetExts;

module.exports = config;
