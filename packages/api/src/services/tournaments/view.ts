import type { Page, Paging } from "@edgeball/contract/fields";
import type {
  NearbyQuery,
  ShownFixture,
  Tournament,
  TournamentSummary,
} from "@edgeball/contract/tournaments";
import {
  absentSeeds,
  playsIn,
  seedOf,
  type Fixture,
} from "@edgeball/rules/draws";
import { groupTable } from "@edgeball/rules/group-table";
import { after, DAY } from "@edgeball/rules/time";
import {
  CATCHMENT_KM,
  isUpcoming,
  mayInvite,
} from "@edgeball/rules/tournaments";

import type { Context, PlayerContext } from "../../context";
import { pageByOffset } from "../../lib/paging";
import { selectEntrants } from "../../repositories/entries";
import {
  selectFixtureResults,
  selectFixtures,
} from "../../repositories/fixtures";
import {
  selectNearbyTournaments,
  selectOwnTournaments,
} from "../../repositories/tournaments";
import { originOf } from "../profiles/me";
import { visibleTournament } from "./access";

export async function withResults(
  { db }: Context,
  fixtures: Fixture[],
): Promise<ShownFixture[]> {
  const matchIds = fixtures.flatMap(({ matchId }) => matchId ?? []);
  const results =
    matchIds.length > 0 ? await selectFixtureResults(db, matchIds) : [];
  return fixtures.map((fixture) => ({
    ...fixture,
    result: results.find(({ id }) => id === fixture.matchId) ?? null,
  }));
}

export async function readTournament(
  ctx: PlayerContext,
  id: string,
  askedRound?: number,
): Promise<Tournament> {
  const { db, viewer } = ctx;
  const tournament = await visibleTournament(ctx, id);
  const { status, format, organiserId, myEntry } = tournament;
  const entrants = await selectEntrants(db, id);
  const all = isUpcoming(status) ? [] : await selectFixtures(db, id);

  const roundCount = all.at(-1)?.round ?? 0;
  const roundInPlay = all.find(({ outcome }) => !outcome)?.round;
  const round = Math.min(roundCount, askedRound ?? roundInPlay ?? roundCount);
  const seed = seedOf(entrants, viewer.id);
  const isGroup = format === "round_robin" && all.length > 0;
  const isOrganiser = organiserId === viewer.id;
  const toReview = all
    .filter(({ outcome, matchId }) => isOrganiser && matchId && !outcome)
    .slice(0, entrants.length);
  const shown = all.filter(
    (fixture) =>
      !isGroup ||
      fixture.round === round ||
      playsIn(fixture, seed) ||
      toReview.includes(fixture),
  );
  const isInChat = isOrganiser || myEntry === "entered";
  // Release 1.0 let a dropout win, and such a title stands.
  const absent = absentSeeds(
    entrants.filter((entrant) => entrant.id !== tournament.winnerId),
  );

  return {
    ...tournament,
    entrants,
    roundCount,
    round,
    fixtures: await withResults(ctx, shown),
    standings: isGroup ? groupTable(all, absent) : [],
    chatId: isInChat ? tournament.chatId : null,
    inviteCode: mayInvite(tournament, viewer.id) ? tournament.inviteCode : null,
  };
}

export const listOwnTournaments = (
  { db, viewer }: PlayerContext,
  paging: Paging,
): Promise<Page<TournamentSummary>> =>
  pageByOffset(paging, (slice) => selectOwnTournaments(db, viewer.id, slice));

export function listNearbyTournaments(
  ctx: PlayerContext,
  query: NearbyQuery,
): Promise<Page<TournamentSummary>> {
  const search = {
    viewerId: ctx.viewer.id,
    circle: { ...originOf(ctx, query), radiusKm: CATCHMENT_KM },
    // So that one which is never started, or never finished, leaves the list.
    since: after(ctx.now(), -DAY),
  };
  return pageByOffset(query, (slice) =>
    selectNearbyTournaments(ctx.db, search, slice),
  );
}
