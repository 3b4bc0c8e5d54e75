import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import ts from "typescript-eslint";

import { boundaries } from "./boundaries.js";

export default [
  {
    ignores: [
      "**/dist/",
      "**/.expo/",
      "**/*-env.d.ts",
      "apps/mobile/{android,ios}/",
      "test/results/",
    ],
  },
  js.configs.recommended,
  ...ts.configs.strict,
  {
    plugins: { "import-x": importX },
    settings: { "import-x/resolver-next": [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
      "import-x/no-extraneous-dependencies": [
        "error",
        { includeInternal: true },
      ],
      "import-x/no-relative-packages": "error",
    },
  },
  {
    files: ["{apps,packages,dev,bench}/**/*.ts"],
    ignores: ["**/*.test.ts"],
    rules: { "@typescript-eslint/no-floating-promises": "error" },
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ["{apps/mobile,dev/browser}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  ...boundaries,
];
