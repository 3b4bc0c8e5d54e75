import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import tailwind from "@tailwindcss/postcss";
import postcss from "postcss";

// Run as a process, because Tailwind cannot load its config inside Jest.
const from = fileURLToPath(
  new URL("../../apps/mobile/src/global.css", import.meta.url),
);
const { css } = await postcss([tailwind()]).process(readFileSync(from), {
  from,
});
process.stdout.write(css);
