const { dirname } = require("node:path");

process.env.TZ = "Europe/Berlin";

// These need Flow, or have their calls of `jest.mock` hoisted.
const FOR_BABEL = [
  "react-native",
  // Not Babel's own plugins, which Jest would feed to Babel as they load.
  "@react-native(?!/(babel|codegen))",
  "expo-router",
  "jest-expo",
];

// These need neither, nor does our own source, and esbuild is much quicker.
const FOR_ESBUILD = [
  "@expo",
  "@orpc",
  "expo(?!-router/(build/)?testing-library)",
  "kdbush",
  "phosphor-react-native",
  "react-native/Libraries/Renderer/implementations",
  "react-native-(css|gesture-handler|reanimated|safe-area-context|screens|svg|worklets)/(?!jestSetup)",
  "standard-navigation",
  "supercluster",
];

const ESCAPED_ROOT = dirname(__dirname).replace(/\W/g, "\\$&");
const OWN_SOURCE = `^${ESCAPED_ROOT}/(apps|packages)/\\w+/src/`;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ["<rootDir>/screens/**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    "^@expo/ui/jetpack-compose$": "<rootDir>/support/native-toolbar.cjs",
  },
  setupFilesAfterEnv: [
    "<rootDir>/support/native-modules.cjs",
    "<rootDir>/support/native-map.cjs",
  ],
  transform: {
    [`(/node_modules/(${FOR_ESBUILD.join("|")})|${OWN_SOURCE}).*\\.[cm]?[jt]sx?$`]:
      ["<rootDir>/support/esbuild-transformer.cjs", { platform }],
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
