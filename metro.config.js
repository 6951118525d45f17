const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const adapters = process.env.FAIRBELL_APP_ADAPTERS;

// The one seam for an operator's push and store adapters.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    adapters && name === '@/device/adapters' ? path.resolve(adapters) : name,
    platform,
  );

config.resolver.blockList = [config.resolver.blockList, /[\\/]\.cache[\\/]/].flat();

// Metro's cache would otherwise keep the previous build's addresses.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
