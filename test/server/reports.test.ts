import { expect } from "vitest";

import { expectRefusal, test } from "../support/server-test";

test("a report carries the message or note that it is about, read by the server", async ({
  world,
}) => {
  const [ana, ben, outsider] = await world.players(3);
  const chat = await ben.api.chats.open({ profileId: ana.id });
  const message = await (
    await ben.socket()
  ).emitWithAck("message:send", { chatId: chat.id, text: "Rude words" });
  const request = await world.post(ben, { note: "Rude note" });
  const report = { targetType: "profile", targetId: ben.id, reason: "Abuse" };

  await ana.api.reports.create({ ...report, messageId: message.id });
  await ana.api.reports.create({ ...report, requestId: request.id });

  expect(
    await world.sql("select excerpt from reports order by excerpt"),
  ).toEqual([{ excerpt: "Rude note" }, { excerpt: "Rude words" }]);
  await expectRefusal(
    outsider.api.reports.create({ ...report, messageId: message.id }),
    "NOT_FOUND",
  );
  await expectRefusal(
    ana.api.reports.create({
      ...report,
      targetId: outsider.id,
      messageId: message.id,
    }),
    "NOT_FOUND",
  );
});
