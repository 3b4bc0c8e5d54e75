import { expect } from "vitest";

import { expectRefusal, test } from "../support/server-test";

test("a session in use is renewed, and an expired one is refused", async ({
  world,
}) => {
  const ana = await world.player();
  await world.sql(
    "update auth_sessions set expires_at = now() + interval '2 days'",
  );
  await ana.api.me.get();
  expect(
    await world.sql(
      "select expires_at > now() + interval '80 days' as renewed from auth_sessions",
    ),
  ).toEqual([{ renewed: true }]);

  await world.sql(
    "update auth_sessions set expires_at = now() - interval '1 second'",
  );
  await expectRefusal(ana.api.me.get(), "UNAUTHORIZED");
});

test("signing out ends the token, its socket and its pushes", async ({
  world,
}) => {
  const ana = await world.player();
  const socket = await ana.socket();
  await ana.api.notifications.registerDevice({
    token: "phone",
    platform: "ios",
  });

  await ana.api.auth.signOut();

  await expectRefusal(ana.api.me.get(), "UNAUTHORIZED");
  await expect.poll(() => socket.connected).toBe(false);
  await expect(ana.socket()).rejects.toMatchObject({
    data: { code: "UNAUTHORIZED" },
  });
  expect(await world.sql("select from device_tokens")).toEqual([]);
});
