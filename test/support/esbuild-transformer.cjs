const { transformSync } = require("esbuild");

/** A Jest transformer for plain TypeScript or JavaScript. */
exports.createTransformer = ({ platform }) => ({
  process: (source, path) =>
    transformSync(source, {
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      sourcefile: path,
      sourcemap: !path.includes("node_modules"),
      // As babel-preset-expo does.
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
});
