process.env.TZ = "Europe/Berlin";

const SHIPPED_UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "jest-expo",
  "standard-navigation",
  "@orpc",
  "phosphor-react-native",
  "@shopify",
  "supercluster",
  "kdbush",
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
    "\\.[jt]sx?$": babel(platform),
    "\\.[cm]js$": babel(platform),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_UNCOMPILED.join("|")})`,
  ],
});

function babel(platform) {
  return [
    "babel-jest",
    {
      presets: ["babel-preset-expo"],
      caller: { name: "metro", bundler: "metro", platform },
    },
  ];
}

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 180_000,
  maxWorkers: 2,
};
