process.env.TZ = "Europe/Berlin";

// These need Flow or Expo's Babel plugins, and are compiled as the app is.
const FOR_BABEL = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "jest-expo",
];

// These need neither, and Babel would spend half of its time on them.
const FOR_ESBUILD = [
  "@orpc",
  "expo-router/build/(?!testing-library)",
  "kdbush",
  "phosphor-react-native",
  "react-native/Libraries/Renderer/implementations",
  "react-native-(gesture-handler|reanimated|screens|svg|worklets)/(?!jestSetup)",
  "standard-navigation",
  "supercluster",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ["<rootDir>/screens/**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: [
    "<rootDir>/support/native-modules.cjs",
    "<rootDir>/support/native-map.cjs",
  ],
  transform: {
    [`/node_modules/(${FOR_ESBUILD.join("|")}).*\\.[cm]?[jt]sx?$`]: [
      "<rootDir>/support/esbuild-transformer.cjs",
      { platform },
    ],
    "\\.[cm]?[jt]sx?$": [
      "babel-jest",
      {
        presets: ["babel-preset-expo"],
        caller: { name: "metro", bundler: "metro", engine: "hermes", platform },
        babelrc: false,
        configFile: false,
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...FOR_BABEL, ...FOR_ESBUILD].join("|")})`,
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 180_000,
  maxWorkers: 2,
};
