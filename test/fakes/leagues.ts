import { Refusal } from "@edgeball/contract/errors";
import type { EventPreview } from "@edgeball/contract/invites";
import type { League } from "@edgeball/contract/leagues";
import type { Player } from "@edgeball/contract/profiles";
import {
  leagueTable,
  MAX_LEAGUE_MEMBERS,
  recordIn,
  type LeagueResult,
} from "@edgeball/rules/leagues";

import { byId, page, type FakeRoutes } from "./api";
import type { FakeData } from "./data";

export interface StoredLeague {
  id: string;
  name: string;
  inviteCode: string;
  /** The first one owns it. */
  members: Player[];
  results: LeagueResult[];
  invitesMe: boolean;
}

export const aLeague = (
  members: Player[],
  fields: Partial<StoredLeague> = {},
): StoredLeague => ({
  id: crypto.randomUUID(),
  name: "Tuesday Loopers",
  inviteCode: "K7MX4TPA",
  members,
  results: [],
  invitesMe: false,
  ...fields,
});

function inFull({ members, results, ...league }: StoredLeague): League {
  const createdAt = new Date().toISOString();
  const standings = leagueTable(
    members.map((member) => ({ ...member, isMember: true })),
    results,
  );
  return {
    ...league,
    createdAt,
    standings,
    description: null,
    ownerId: members[0].id,
    chatId: league.id,
    members: members.map((member) => ({ ...member, joinedAt: createdAt })),
    longestWinStreak: recordIn(standings, "longestWinStreak"),
    mostMatches: recordIn(standings, "played"),
    recent: [],
  };
}

/** Leagues and their invitations, in a town with no tournaments. */
export function leagueRoutes(
  { me }: FakeData,
  leagues: StoredLeague[],
): FakeRoutes {
  const own = () => leagues.filter(({ members }) => members.includes(me));
  const previewOf = (league: StoredLeague): EventPreview => ({
    kind: "league",
    id: league.id,
    name: league.name,
    description: null,
    host: league.members[0],
    playerCount: league.members.length,
    maxPlayers: MAX_LEAGUE_MEMBERS,
    startsAt: null,
    tableName: null,
    isIn: own().includes(league),
    whyNot: league.members.length < MAX_LEAGUE_MEMBERS ? null : "It is full.",
  });

  function withCode(code: string): StoredLeague {
    const league = leagues.find(({ inviteCode }) => inviteCode === code);
    if (!league) throw new Refusal("NOT_FOUND", "No league has this code.");
    return league;
  }

  function join(league: StoredLeague): EventPreview {
    league.members.push(me);
    league.invitesMe = false;
    return previewOf(league);
  }

  return {
    tournaments: { mine: () => page([]), nearby: () => page([]) },
    leagues: {
      get: ({ id }) => inFull(byId(own(), id)),
      mine: () =>
        page(
          own().map((league) => ({
            ...byId(inFull(league).standings, me.id),
            ...league,
            memberCount: league.members.length,
          })),
        ),
      create({ name }) {
        leagues.unshift(aLeague([me], { name }));
        return inFull(leagues[0]);
      },
    },
    invites: {
      preview: ({ code }) => previewOf(withCode(code)),
      join: ({ code }) => join(withCode(code)),
      accept: ({ id }) => join(byId(leagues, id)),
      received: () =>
        page(
          leagues
            .filter(({ invitesMe }) => invitesMe)
            .map((one) => ({ ...previewOf(one), inviter: one.members[0] })),
        ),
      guestList({ id }) {
        const { name, inviteCode, members } = byId(own(), id);
        return {
          name,
          code: inviteCode,
          mayRenew: members[0] === me,
          joinedIds: members.map((member) => member.id),
          invitedIds: [],
        };
      },
    },
  };
}
