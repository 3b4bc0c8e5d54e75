import { expect, onTestFinished, test } from "vitest";

import { recordedLog } from "../support/recorded-log";
import { expectRefusal } from "../support/server-test";
import { createWorld } from "../support/world";

test("logs each request and failure, with no token, code, e-mail, message text or position", async () => {
  const { log, logged: lines } = recordedLog("debug");
  const world = await createWorld({ log });
  onTestFinished(world.stop);

  const [ana, ben] = await world.players(2);
  const { email } = ana;
  await world.client().auth.sendCode({ email });
  const code = world.mailbox.latestCode(email);
  const { token } = await world.client().auth.verifyCode({ email, code });
  const api = world.client(token);
  const position = { lat: 52.51234, lng: 13.45678, radiusKm: 5 };
  await api.requests.list(position);
  const chat = await api.chats.open({ profileId: ben.id });
  await api.chats.messages({ id: chat.id });
  await api.system.health();
  for (const path of [
    "/open/invite/ABCD2345",
    `/api/${email}/${code}?token=${token}`,
  ])
    await fetch(world.url + path);

  // The database quotes a failed statement's values.
  const socket = await world.socket(token);
  await socket.emitWithAck("message:send", {
    chatId: chat.id,
    text: "See you at the fountain",
  });
  await world.sql("alter table messages add check (false) not valid");
  await socket.emitWithAck("message:send", {
    chatId: chat.id,
    text: "Behind the fountain",
  });
  await world.sql("alter table match_requests rename to gone");
  await expectRefusal(api.requests.list(position), "INTERNAL_SERVER_ERROR");
  await world.sql("alter table auth_verifications add check (false) not valid");
  await expectRefusal(api.auth.sendCode({ email }), "INTERNAL_SERVER_ERROR");

  const requests = () =>
    lines
      .filter(({ msg }) => msg === "request")
      .map(({ method, path, status }) => `${method} ${path} ${status}`);
  await expect
    .poll(requests)
    .toEqual(
      expect.arrayContaining([
        "POST /api/auth/verify 200",
        "GET /api/match-requests 200",
        "GET /api/chats/*/messages 200",
        "GET /open/invite/* 200",
        "GET /api/*/* 404",
        "POST /api/auth/code 500",
      ]),
    );
  expect(requests().join()).not.toContain("health");
  expect(lines.filter(({ msg }) => msg === "unexpected failure")).toHaveLength(
    3,
  );

  const written = JSON.stringify(
    lines.map(({ time, pid, hostname, ...line }) => line),
  );
  for (const secret of [
    ...token.split("."),
    code,
    email,
    "ABCD2345",
    "fountain",
    "52.51",
    "13.45",
    "127.0.0.1",
  ])
    expect(written).not.toContain(secret);
});
