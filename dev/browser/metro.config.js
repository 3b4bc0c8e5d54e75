const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

module.exports = withNativewind({
  ...getDefaultConfig(__dirname),
  // On two cores, Metro would use only one.
  maxWorkers: Math.min(availableParallelism(), 8),
});
