const { getDefaultConfig } = require('expo/metro-config');

// Metro's cache is shared by the whole machine, and a DOM component is cached with its absolute
// path. Without this, a second checkout would look for the first one's files.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: __dirname };
