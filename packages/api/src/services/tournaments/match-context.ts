import { Refusal } from "@edgeball/contract/errors";
import { seedOf, UNDECIDED, type Fixture } from "@edgeball/rules/draws";
import { BUILT_ON } from "@edgeball/rules/fixture-rights";
import { playersOf } from "@edgeball/rules/matches";
import { afterVoid, isBuiltOn, isComplete } from "@edgeball/rules/progress";

import type { Context } from "../../context";
import type { MatchRow } from "../../repositories/matches";
import { postMessage } from "../chats/messages";
import type { MatchChange, MatchPolicy } from "../matches/policy";
import { lockTournament, tournamentIfVisible } from "./access";
import { decidedBy, loadPlay, saveFixtures, type Play } from "./play";
import { tellOf } from "./tell";

const isByReferee = (match: MatchRow): boolean =>
  !playersOf(match).includes(match.recordedBy);

function fixtureOf(
  { entrants, fixtures }: Play,
  match: MatchRow,
  change: MatchChange,
): Fixture | undefined {
  if (change !== "recorded")
    return fixtures.find(({ matchId }) => matchId === match.id);
  // In either format, two players meet only once.
  const [a, b] = playersOf(match).map((id) => seedOf(entrants, id));
  return fixtures.find((fixture) => fixture.a === a && fixture.b === b);
}

function afterSubmission(
  play: Play,
  fixture: Fixture,
  match: MatchRow,
): Fixture {
  const decided = decidedBy(play, fixture, match);
  const changesWinner = fixture.outcome && fixture.winner !== decided.winner;
  if (changesWinner && isBuiltOn(play, fixture))
    throw new Refusal("CONFLICT", BUILT_ON);
  if (isByReferee(match)) return decided;
  if (changesWinner && isComplete(play))
    throw new Refusal(
      "CONFLICT",
      "The tournament has finished, so only its organiser can change who won.",
    );
  // A player's new score counts once it is confirmed.
  return { ...fixture, ...(changesWinner && UNDECIDED), matchId: match.id };
}

const AFTER: Record<MatchChange, typeof afterSubmission> = {
  recorded: afterSubmission,
  corrected: afterSubmission,
  confirmed: decidedBy,
  disputed: (_play, fixture) => fixture,
  voided: afterVoid,
};

async function tellOrganiserOfDispute(
  ctx: Context,
  { tournament, entrants }: Play,
  match: MatchRow,
): Promise<void> {
  const { organiserId, name } = tournament;
  if ([match.recordedBy, match.confirmerId].includes(organiserId)) return;
  await tellOf(ctx, tournament, [organiserId], {
    actor: entrants.find(({ id }) => id === match.confirmerId),
    text: `disputed a result in “${name}”.`,
  });
}

export const tournamentMatches: MatchPolicy = {
  lock: lockTournament,

  // The only way in is `scoreFixture`, which knows the fixture and has checked it.
  assertMayRecord: () => Promise.resolve(),

  async changed(ctx, id, match, change) {
    const play = await loadPlay(ctx, id, playersOf(match));
    const fixture = fixtureOf(play, match, change);
    // A match that has outlived its fixture goes on, for the ratings alone.
    if (!fixture || play.tournament.status === "cancelled") return;

    await saveFixtures(ctx, play, [AFTER[change](play, fixture, match)]);
    if (change === "disputed") await tellOrganiserOfDispute(ctx, play, match);
    const replacesResult =
      change === "corrected" || (change === "recorded" && fixture.outcome);
    if (replacesResult && isByReferee(match))
      await postMessage(ctx, {
        chatId: play.tournament.chatId,
        kind: "corrected",
        senderId: match.recordedBy,
        subjectId: match.winnerId,
      });
  },

  nameFor: async (ctx, id) =>
    (await tournamentIfVisible(ctx, id))?.name ?? null,
};
