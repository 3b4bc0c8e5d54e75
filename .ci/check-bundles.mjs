// Fails if a shipped bundle holds anything from dev/, test/ or bench/, or a phone's is too large.
import { readdirSync, readFileSync, statSync } from "node:fs";
import { dirname, join, relative, resolve } from "node:path";

const NOT_SHIPPED = /^(dev|test|bench)\/|^(apps|packages)\/.*\.test\.tsx?$/;
const MAX_HERMES_BYTES = 8_000_000;

function fail(problem) {
  console.error(problem);
  process.exitCode = 1;
}

for (const folder of ["apps/server/dist", "apps/mobile/dist"]) {
  const maps = readdirSync(folder, { recursive: true }).filter((file) =>
    file.endsWith(".map"),
  );
  if (maps.length === 0) fail(`${folder} has no source maps to check.`);

  for (const map of maps.map((file) => join(folder, file))) {
    const bundle = map.replace(/\.map$/, "");
    const { size } = statSync(bundle);
    // Metro names sources from the repository's root, and esbuild from the map's folder.
    const sources = JSON.parse(readFileSync(map, "utf8")).sources.map(
      (source) =>
        source.startsWith("/")
          ? source.slice(1)
          : relative(".", resolve(dirname(map), source)),
    );
    console.log(
      `${bundle}: ${(size / 1e6).toFixed(1)} MB from ${sources.length} sources`,
    );

    if (!sources.some((source) => source.startsWith("apps/")))
      fail("  Its sources are not named as expected.");
    for (const source of sources.filter((name) => NOT_SHIPPED.test(name)))
      fail(`  It holds ${source}.`);
    if (bundle.endsWith(".hbc") && size > MAX_HERMES_BYTES)
      fail("  It is over 8 MB.");
  }
}
