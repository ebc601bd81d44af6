/** All that Metro and Expo's preset fill in differently for the two phones. */
const PER_PLATFORM = /Platform|EXPO_OS/;

const compiled = new Map();

/** The app's own Metro transformer, compiling other code once for both phones. */
exports.transform = async (config, root, path, source, options) => {
  const isShared = options.type !== "asset" && !PER_PLATFORM.test(source);
  const platform = isShared ? null : options.platform;
  const key = JSON.stringify([path, { ...options, platform }]);
  if (!compiled.has(key)) {
    const { transform } = require(config.ownPath);
    compiled.set(key, transform(config, root, path, source, options));
  }
  return compiled.get(key);
};
