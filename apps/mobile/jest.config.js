const UNTRANSPILED = [
  "(@|jest-)?react-native",
  "@?expo",
  "@gorhom",
  "@noble",
  "@rn-primitives",
  "@shopify",
  "nativewind",
  "standard-navigation",
];

module.exports = {
  // React Native loads its parts lazily, so a cold run compiles inside a test.
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      resolver: "react-native-reanimated/jest/resolver.js",
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.js"],
      testMatch: [`**/__tests__/**/*.test?(.${platform}).ts?(x)`],
      moduleNameMapper: {
        "\\.css$": "<rootDir>/__tests__/support/stylesheet.js",
        "^@/(.*)$": "<rootDir>/$1",
      },
      transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED.join("|")})`,
        "/node_modules/react-native-reanimated/plugin/",
        "/node_modules/@react-native/babel-preset/",
      ],
    };
  }),
};
