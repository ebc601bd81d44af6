const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  // The browser's size, so that phone and web agree.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
