import { cp, readdir, rm } from "node:fs/promises";

import { build } from "esbuild";

// The server, and each of the operator's commands.
const entryPoints = (await readdir("src", { recursive: true }))
  .filter((file) => /^(main|cli[/\\][\w-]+)\.ts$/.test(file))
  .map((file) => `src/${file}`);

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints,
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  external: ["sharp", "pg-native", "typescript"],
  // CommonJS dependencies expect these three, which an ES module lacks.
  banner: {
    js: `import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url);
const __filename = import.meta.filename;
const __dirname = import.meta.dirname;`,
  },
  logLevel: "info",
});
await cp("../../packages/db/src/migrations", "dist/migrations", {
  recursive: true,
});
