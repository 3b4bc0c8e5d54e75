import { Refusal } from "@edgeball/contract/errors";
import { absentSeeds, drawFixtures, fixtureAt } from "@edgeball/rules/draws";
import { groupTable } from "@edgeball/rules/group-table";
import { carryForward } from "@edgeball/rules/progress";
import { winningSide } from "@edgeball/rules/scores";
import { after, DAY } from "@edgeball/rules/time";
import {
  entryBar,
  entryStatusAt,
  WHY_NO_ENTRY,
} from "@edgeball/rules/tournaments";

import { byId, type FakeRoutes } from "./api";
import { aTable, type FakeData } from "./data";

export function aTournament(organiser, players, fields = {}) {
  const location = aTable("Sporthalle Lobeck");
  const tomorrow = after(new Date(), DAY).toISOString();
  return {
    id: crypto.randomUUID(),
    name: "Canal Cup",
    visibility: "public",
    organiser,
    organiserId: organiser.id,
    location,
    locationId: location.id,
    startsAt: tomorrow,
    entryDeadline: tomorrow,
    format: "knockout",
    bestOf: 3,
    maxPlayers: 4,
    minRating: null,
    maxRating: null,
    recruit: false,
    status: "open",
    entrants: players.map((player) => ({
      ...player,
      seed: null,
      status: "entered",
    })),
    winnerId: null,
    inviteCode: null,
    chatId: null,
    fixtures: [],
    ...fields,
  };
}

/** The tournament just after its start, seeded in the order of its entrants. */
export function started({ format, entrants, ...tournament }) {
  const fixtures = drawFixtures(format, entrants.length);
  return {
    ...tournament,
    format,
    status: "running",
    entrants: entrants.map((entrant, index) => ({
      ...entrant,
      seed: index + 1,
    })),
    fixtures: carryForward({ format, fixtures }, []).map((fixture) => ({
      ...fixture,
      result: null,
    })),
  };
}

export function tournamentRoutes({ me }: FakeData, held): FakeRoutes {
  function get({ id, round = 1 }) {
    const tournament = byId(held, id);
    const { entrants, fixtures, format } = tournament;
    return {
      ...tournament,
      round,
      roundCount: fixtures.at(-1)?.round ?? 0,
      entrantCount: entrants.length,
      myEntry: entrants.find((entrant) => entrant.id === me.id)?.status ?? null,
      standings:
        format === "round_robin"
          ? groupTable(fixtures, absentSeeds(entrants))
          : [],
    };
  }

  return {
    tournaments: {
      get,
      create(form) {
        held.push(aTournament(me, [], form));
        return get(held.at(-1));
      },
      join({ id }) {
        const bar = entryBar(get({ id }), me.rating, new Date());
        if (bar) throw new Refusal("CONFLICT", WHY_NO_ENTRY[bar]);
        byId(held, id).entrants.push({ ...me, seed: null, status: "entered" });
        byId(held, id).status = entryStatusAt(get({ id }), new Date());
        return get({ id });
      },
      score({ id, games, ...spot }) {
        const { fixtures, entrants, bestOf } = byId(held, id);
        const fixture = fixtureAt(fixtures, spot);
        const ids = {
          a: entrants[fixture.a - 1].id,
          b: entrants[fixture.b - 1].id,
        };
        fixture.matchId = crypto.randomUUID();
        fixture.result = {
          id: fixture.matchId,
          games,
          status: "awaiting_confirmation",
          winnerId: ids[winningSide(bestOf, games)],
          recordedBy: me.id,
          confirmerId: ids.a === me.id ? ids.b : ids.a,
          submittedAt: new Date().toISOString(),
        };
        return fixture;
      },
    },
  };
}
