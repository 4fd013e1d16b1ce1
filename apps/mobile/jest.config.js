const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@rn-primitives",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "supercluster",
  "kdbush",
];

function createProject(platform) {
  // The preset leaves React Compiler off, and the app is built with it.
  const babel = [
    "babel-jest",
    {
      caller: {
        name: "metro",
        bundler: "jest",
        platform,
        supportsReactCompiler: true,
      },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
    // Timers then fire only while a test waits, so no result depends on the machine's load.
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    },
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    ],
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: "100%",
  // With a cold cache, a file's first test also transforms React Native.
  testTimeout: 120_000,
  projects: ["ios", "android"].map(createProject),
};
