const { getDefaultConfig } = require('expo/metro-config');

const { resolveEmergencyNumbers } = require('./scripts/emergency-numbers.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
config.resolver.resolveRequest = resolveEmergencyNumbers;

module.exports = config;
