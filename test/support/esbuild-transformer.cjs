const { transformSync } = require("esbuild");

/** A Jest transformer for libraries in plain TypeScript or JavaScript. */
exports.createTransformer = ({ platform }) => ({
  process: (source, path) => ({
    code: transformSync(source, {
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      // As babel-preset-expo does.
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }).code,
  }),
});
