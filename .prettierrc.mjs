/** @type {import("prettier").Config} */
export default {
  plugins: [
    "@ianvs/prettier-plugin-sort-imports",
    "prettier-plugin-tailwindcss",
  ],
  tailwindStylesheet: "./apps/mobile/src/global.css",
  importOrder: [
    "<BUILTIN_MODULES>",
    "",
    "^react$",
    "^react-native$",
    "<THIRD_PARTY_MODULES>",
    "",
    "^@edgeball/",
    "",
    "^[./]",
  ],
  importOrderTypeScriptVersion: "6.0.3",
};
