import { expect, test } from "vitest";

import { keptTogether } from "./text";

test.each([
  "Outdoor_· 1_table_· under 0.5_km",
  "The pin is 40_m from it.",
  "Sat 9_Jan 18:30_– 20:00",
  "1240_· 18_matches",
  "Data ©_OpenStreetMap",
  "10_min late",
  "70_hours, 1_minute or 3_days left",
  "2 more hours, 3 mini bats",
])("a line may break only at the spaces left in %s", (marked) => {
  expect(keptTogether(marked.replaceAll("_", " "))).toBe(
    marked.replaceAll("_", "\u00a0"),
  );
});
