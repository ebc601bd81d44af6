const config = require("../metro.config");

module.exports = {
  ...config,
  transformerPath: require.resolve("./sharingTransformer"),
  transformer: { ...config.transformer, ownPath: config.transformerPath },
};
