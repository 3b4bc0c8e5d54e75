import { expect, vi } from "vitest";

import { STANDARD_RATES } from "@edgeball/api/services/rates";
import { createLog } from "@edgeball/server/log";

import { expectRefusal, test, testWith } from "../support/server-test";

const email = "ana@example.com";

async function askForCode(world) {
  await world.client().auth.sendCode({ email });
  const code = world.mailbox.latestCode(email);
  return { code, wrong: code === "000000" ? "111111" : "000000" };
}

test("takes the address and the code as people type them, once", async ({
  world,
}) => {
  const { auth } = world.client();
  await auth.sendCode({ email: " Ana@Example.com " });
  const code = world.mailbox.latestCode(email);

  const { token } = await auth.verifyCode({
    email: "ANA@example.com",
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });

  await expectRefusal(world.client(token).me.get(), "PROFILE_REQUIRED");
  await expectRefusal(auth.verifyCode({ email, code }), "CODE_WRONG");
});

test("allows five tries", async ({ world }) => {
  const { auth } = world.client();
  const first = await askForCode(world);
  for (let attempt = 0; attempt < 5; attempt++)
    await expectRefusal(
      auth.verifyCode({ email, code: first.wrong }),
      "CODE_WRONG",
    );
  await expectRefusal(
    auth.verifyCode({ email, code: first.code }),
    "TOO_MANY_TRIES",
  );

  const second = await askForCode(world);
  for (let attempt = 0; attempt < 4; attempt++)
    await expectRefusal(
      auth.verifyCode({ email, code: second.wrong }),
      "CODE_WRONG",
    );
  await expect(
    auth.verifyCode({ email, code: second.code }),
  ).resolves.toHaveProperty("token");
});

test("a code expires after ten minutes, and keeps saying so", async ({
  world,
}) => {
  const { code } = await askForCode(world);
  await world.sql(
    "update auth_verifications set expires_at = expires_at - interval '10 minutes'",
  );

  await expectRefusal(
    world.client().auth.verifyCode({ email, code }),
    "CODE_EXPIRED",
  );
  await expectRefusal(
    world.client().auth.verifyCode({ email, code }),
    "CODE_EXPIRED",
  );
});

test("a copy of the database signs nobody in", async ({ world }) => {
  await world.player();
  const { code } = await askForCode(world);
  const [{ token }] = await world.sql("select token from auth_sessions");

  expect(
    JSON.stringify(await world.sql("select value from auth_verifications")),
  ).not.toContain(code);
  await expectRefusal(world.client(token).me.get(), "UNAUTHORIZED");
});

test("sends five codes an hour to one address", async ({ world }) => {
  for (let sent = 0; sent < 5; sent++) await askForCode(world);
  await expectRefusal(
    askForCode(world),
    "TOO_MANY_REQUESTS",
    /Try again in 60 minutes/,
  );
});

const twoCodes = { rates: { ...STANDARD_RATES, codesPerAddress: 2 } };
async function statusesFrom(world, addresses) {
  const statuses = [];
  for (const [index, address] of addresses.entries()) {
    const headers = {
      "content-type": "application/json",
      "x-forwarded-for": address,
    };
    const body = JSON.stringify({ email: `p${index}@example.com` });
    statuses.push(
      (
        await fetch(`${world.url}/api/auth/code`, {
          method: "POST",
          headers,
          body,
        })
      ).status,
    );
  }
  return statuses;
}

testWith(twoCodes)(
  "ignores a forwarded address when no proxy is trusted",
  async ({ world }) => {
    expect(
      await statusesFrom(world, ["192.0.2.1", "192.0.2.2", "192.0.2.3"]),
    ).toEqual([200, 200, 429]);
  },
);

testWith({ ...twoCodes, trustedProxies: 1 })(
  "trusts only the hop that the proxy added",
  async ({ world }) => {
    const addresses = [
      "a, 192.0.2.1",
      "b, 192.0.2.1",
      "c, 192.0.2.1",
      "192.0.2.2",
    ];
    expect(await statusesFrom(world, addresses)).toEqual([200, 200, 429, 200]);
  },
);

testWith({
  codeSender: { send: () => Promise.reject(new Error("down")) },
  log: createLog("silent"),
})(
  "a failed e-mail is an error, spends no code and leaves none",
  async ({ world }) => {
    for (let attempt = 0; attempt < 6; attempt++)
      await expectRefusal(askForCode(world), "MAIL_FAILED");
    expect(await world.sql("select from auth_verifications")).toEqual([]);
  },
);

const quietTest = testWith({ log: createLog("silent") });

async function askInVain(world, whileMailHangs) {
  let outcome;
  vi.spyOn(world.mailbox, "send").mockImplementationOnce(async () => {
    outcome = await whileMailHangs().catch((refusal) => refusal.code);
    throw new Error("timed out");
  });
  await expectRefusal(askForCode(world), "MAIL_FAILED");
  return outcome;
}

quietTest("a failed e-mail leaves the code before it", async ({ world }) => {
  const { code } = await askForCode(world);
  await askInVain(world, async () => {});
  await expect(
    world.client().auth.verifyCode({ email, code }),
  ).resolves.toHaveProperty("token");
});

quietTest("an e-mail that fails slowly gives no tries", async ({ world }) => {
  const { wrong } = await askForCode(world);
  const tryIt = () => world.client().auth.verifyCode({ email, code: wrong });
  const outcomes = [];
  for (let attempt = 0; attempt < 6; attempt++)
    outcomes.push(await askInVain(world, tryIt));
  expect(outcomes).toEqual([...Array(5).fill("CODE_WRONG"), "TOO_MANY_TRIES"]);
});

quietTest(
  "an e-mail that fails as the hour ends adds no code to the next",
  async ({ world }) => {
    await askInVain(world, () =>
      world.sql("update rate_limits set expire = 1"),
    );
    for (let sent = 0; sent < 5; sent++) await askForCode(world);
    await expectRefusal(askForCode(world), "TOO_MANY_REQUESTS");
  },
);

test("codes asked for at once, in any spelling, count together", async ({
  world,
}) => {
  const spellings = [email, " Ana@Example.com ", "ANA@EXAMPLE.COM"];
  const outcomes = await Promise.allSettled(
    [...spellings, ...spellings, ...spellings].map((typed) =>
      world.client().auth.sendCode({ email: typed }),
    ),
  );
  expect(outcomes.map(({ reason }) => reason?.code ?? "OK").sort()).toEqual([
    ...Array(5).fill("OK"),
    ...Array(4).fill("TOO_MANY_REQUESTS"),
  ]);
  expect(await world.sql("select from auth_verifications")).toHaveLength(1);
});
