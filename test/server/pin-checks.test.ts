import { expect } from "vitest";

import { house, KIEZ, spot, test } from "../support/map-files";
import { MUNICH, northOf, POTSDAM } from "../support/places";
import { searcher } from "../support/searcher";
import { expectRefusal } from "../support/server-test";

test("a pin is measured to the address, the street's nearest address or the park's outline", async ({
  world,
  load,
}) => {
  await load(KIEZ);
  const { api, check } = await searcher(world);
  for (const [q, edge] of [
    ["lübecker str 10", { lat: 52.5, lng: 13.41 }],
    ["lübecker str", { lat: 52.5, lng: 13.418 }],
    ["möwenpark", { lat: 52.502, lng: 13.402 }],
  ]) {
    expect(await check(q, northOf(edge, 0.095))).toMatchObject({
      metres: 95,
      verdict: "near",
    });
    expect(await check(q, northOf(edge, 0.105))).toMatchObject({
      verdict: "too_far",
      message: expect.stringMatching(/105 m from .* within 100 m/),
    });
  }
  const inside = { lat: 52.501, lng: 13.401 };
  expect(await check("möwenpark", inside)).toMatchObject({ metres: 0 });
  await expectRefusal(
    api.places.checkPin({ id: "a_b", ...inside }),
    "NOT_FOUND",
  );
});

test("a town stands as the address only where there is no street data", async ({
  world,
  file,
  load,
}) => {
  const park = spot(MUNICH, { leisure: "park", name: "Netzpark" });
  await load(await file([house("Netzweg", "1", POTSDAM), park]));
  const { check } = await searcher(world);
  for (const [q, town] of Object.entries({
    potsdam: POTSDAM,
    munich: MUNICH,
  })) {
    const checks = await Promise.all(
      [0, 4.9, 5.1, 9.9, 10.1].map((km) => check(q, northOf(town, km))),
    );
    expect(checks.map(({ verdict }) => verdict).join()).toBe(
      "too_far,too_far,unchecked,unchecked,too_far",
    );
  }
});
