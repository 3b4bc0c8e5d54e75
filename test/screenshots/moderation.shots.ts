import { stableId } from "@edgeball/dev-server/demo/acting";
import { MODERATOR } from "@edgeball/dev-server/demo/players";

import { see, tap } from "../support/browser-test";
import { aModerator } from "../support/moderators";
import { capture, captureUnloaded, test } from "../support/screenshot-test";

const path = "/moderation";

/** Presses each button in turn, captures what it opens, and goes all the way back. */
async function visit(page, ...steps) {
  for (const [name, shot] of steps) {
    await tap(page, name);
    await capture(page, `moderation-${shot}`, { gallery: shot === "edits" });
  }
  for (let left = steps.length; left > 0; left--) await tap(page, "Back");
}

test("moderating players", async ({ demo, open }) => {
  const page = await open(await demo(MODERATOR), { path });
  await see(page, "Waiting for you");
  await capture(page, "moderation");
  await visit(
    page,
    [/^Reported players/, "reported-players"],
    [/^Rocco/, "player"],
    ["Suspend", "suspend"],
  );
  await visit(
    page,
    ["Suspensions", "suspended"],
    [/^Bat Bargains/, "player-suspended"],
  );
  await visit(page, ["Action log", "log"]);

  await page.goto(`/player/${(await demo("Tomek Lis")).id}`);
  await see(page, "Review as moderator");
  await capture(page, "moderation-row-player");
  await visit(page, ["Review as moderator", "player-unreported"]);
});

test("moderating tables", async ({ demo, open }) => {
  const editor = await demo("Mara Vogt");
  const [place] = (await editor.api.places.search({ q: "Wiener Straße 10" }))
    .items;
  await editor.api.locations.edit({
    id: stableId("Lausitzer Platz"),
    placeId: place.id,
    lat: place.lat,
    lng: place.lng,
  });
  const page = await open(await demo(MODERATOR), { path });
  await visit(
    page,
    [/^New tables/, "new-tables"],
    [/^Wassertorplatz/, "table-pending"],
  );
  await visit(
    page,
    [/^Reported tables/, "reported-tables"],
    [/^Böcklerpark/, "table"],
  );
  await visit(
    page,
    ["Hidden tables", "hidden-tables"],
    [/^Schulhof/, "table-hidden"],
  );
  await visit(page, ["Hidden edits", "hidden-edits"]);
  await visit(page, [/^Suggested edits/, "edits"]);
  await tap(page, /^Suggested edits/);
  await page
    .getByLabel("Hide the edit to Lausitzer Platz")
    .scrollIntoViewIfNeeded();
  await capture(page, "moderation-edit-pin");

  await page.goto(`/table/${stableId("Sporthalle Urbanstraße")}`);
  await page.getByLabel("Review as moderator").scrollIntoViewIfNeeded();
  await capture(page, "moderation-row-table");
});

test("a queue with nothing to show", async ({ world, open }) => {
  const page = await open(await aModerator(world), {
    path: `${path}/edits`,
    failingCalls: true,
  });
  await see(page, "All clear");
  await capture(page, "moderation-empty");
  await captureUnloaded(page, "moderation", /\/api\/moderation/);
});
