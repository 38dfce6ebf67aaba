const packagesToTransform = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "fast-check",
  "immer",
  "pure-rand",
  "react-error-boundary",
  "react-redux",
  "standard-navigation",
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  testMatch: ["<rootDir>/test/**/*.test.js"],
  transformIgnorePatterns: [
    `node_modules/(?!${packagesToTransform.join("|")})`,
  ],
});

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  // The first test of a file also pays for compiling the app.
  testTimeout: 120_000,
};
