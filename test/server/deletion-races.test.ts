import { expect } from "vitest";

import { toErrorBody } from "@edgeball/api/lib/error-body";
import { authenticate } from "@edgeball/api/services/auth/sessions";
import { openDirectChat } from "@edgeball/api/services/chats/chats";
import { postMessage } from "@edgeball/api/services/chats/messages";
import { writeOnce } from "@edgeball/api/services/idempotency";
import { joinByCode } from "@edgeball/api/services/invites/guest";
import { addTablePhoto } from "@edgeball/api/services/locations/photos";
import { block } from "@edgeball/api/services/people/blocks";
import { fileReport } from "@edgeball/api/services/people/reports";
import { changePhoto, changeProfile } from "@edgeball/api/services/profiles/me";
import { readProfile } from "@edgeball/api/services/profiles/others";
import { turnAlertOn } from "@edgeball/api/services/requests/alerts";
import { postRequest } from "@edgeball/api/services/requests/post";
import { MINUTE } from "@edgeball/rules/time";

import { foundClub, OWNERS_WORD } from "../support/club";
import { tablesHolding } from "../support/dump";
import { recordedLog } from "../support/recorded-log";
import { race, testWith } from "../support/server-test";

const { log, logged } = recordedLog("error");
const test = testWith({ log });
test.beforeEach(() => void logged.splice(0));

/** The context of a call that has passed the gate. */
async function callUnderWay(world, { token }) {
  const account = await authenticate(world.ctx, token);
  return { ...world.ctx, account, viewer: account.viewer };
}

test("a call that began before the deletion writes nothing back", async ({
  world,
}) => {
  const { owner, friend, file, tableId, groupId, league } =
    await foundClub(world);
  const ctx = await callUnderWay(world, owner);
  await owner.api.me.remove();

  const text = OWNERS_WORD;
  const writes = [
    () => changeProfile(ctx, { displayName: text }),
    () => changePhoto(ctx, file),
    () => addTablePhoto(ctx, tableId, file),
    () => turnAlertOn(ctx, { radiusKm: 5 }),
    () =>
      postRequest(ctx, {
        type: "match",
        locationId: tableId,
        note: text,
        ...world.window(),
      }),
    () =>
      postMessage(ctx, {
        chatId: groupId,
        kind: "text",
        senderId: owner.id,
        text,
      }),
    () =>
      fileReport(ctx, {
        targetType: "location",
        targetId: tableId,
        reason: text,
      }),
    () => openDirectChat(ctx, friend.id),
    () => block(ctx, friend.id),
    () => joinByCode(ctx, league.inviteCode),
  ];
  for (const write of writes) {
    const outcome = await write().then(
      () => "stored",
      (error) => toErrorBody(error, ctx.log).code,
    );
    expect(outcome, String(write)).toMatch(/CONFLICT|UNAUTHORIZED/);
  }
  expect(await tablesHolding(world, text)).toEqual([]);
  expect(await world.sql("select from photos")).toEqual([]);
});

test("an answer that shows the player is not given again, even one read during the deletion", async ({
  world,
}) => {
  const ana = await world.player();
  const leaver = await world.player({ displayName: OWNERS_WORD });
  const outer = await callUnderWay(world, ana);
  const read = (ctx) => readProfile(ctx, leaver.id);
  await writeOnce(outer, "before", [], read);
  await writeOnce(outer, "during", [], (ctx) =>
    read(ctx).finally(() => leaver.api.me.remove()),
  );

  expect(await tablesHolding(world, OWNERS_WORD)).toEqual([]);
  for (const key of ["before", "during"])
    await expect(writeOnce(outer, key, [], read)).rejects.toMatchObject({
      code: "CONFLICT",
    });
});

test("a whole club can leave at once, in the middle of play", async ({
  world,
}) => {
  const { owner, friend, third, fourth, invitee, ...club } =
    await foundClub(world);
  const [ofOwner, ofFriend] = [await owner.socket(), await friend.socket()];
  const play = race([
    friend.api.matches.confirm({ id: club.waitingMatchId }),
    friend.api.games.accept({ id: club.proposalId }),
    invitee.api.requests.join({ id: club.openRequestId }),
    invitee.api.invites.accept({ kind: "league", id: club.league.id }),
    ...Array.from({ length: 20 }, (_, turn) =>
      (turn % 2 ? ofOwner : ofFriend).emitWithAck("message:send", {
        chatId: turn % 3 ? club.chatId : club.groupId,
        text: OWNERS_WORD,
      }),
    ),
  ]);
  await Promise.all(
    [owner, friend, third, fourth].map(({ api }) => api.me.remove()),
  );
  await play;
  expect(logged).toEqual([]);
  expect(await tablesHolding(world, OWNERS_WORD)).toEqual([]);
});

test("an erasure that was interrupted is finished by the sweep", async ({
  world,
}) => {
  const { owner } = await foundClub(world);
  await world.sql("alter table league_members rename to out_of_reach");
  await owner.api.me.remove();
  await world.sql("alter table out_of_reach rename to league_members");
  expect(logged).toMatchObject([{ msg: "erasure interrupted" }]);
  expect(await tablesHolding(world, OWNERS_WORD)).toContain("messages");

  world.advance(2 * MINUTE);
  await world.runJobs();
  expect(await tablesHolding(world, OWNERS_WORD)).toEqual([]);
  expect(await world.sql("select from erasures")).toEqual([]);
});
