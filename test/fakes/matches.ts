import type { Match } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";
import { isUnconfirmed, playersOf } from "@edgeball/rules/matches";
import { MATCHES_TO_BE_RANKED, ratingChange } from "@edgeball/rules/rating";
import { winningSide } from "@edgeball/rules/scores";

import { byId, page, type FakeRoutes } from "./api";
import type { FakeData } from "./data";

export const aMatch = (
  playerA: Player,
  playerB: Player,
  { bestOf = 3, games },
): Match => ({
  id: crypto.randomUUID(),
  playerA,
  playerB,
  playerAId: playerA.id,
  playerBId: playerB.id,
  bestOf,
  games,
  winnerId: winningSide(bestOf, games) === "a" ? playerA.id : playerB.id,
  context: "friendly",
  contextId: null,
  contextName: null,
  status: "awaiting_confirmation",
  recordedBy: playerA.id,
  confirmerId: playerB.id,
  playedAt: new Date().toISOString(),
  submittedAt: new Date().toISOString(),
  ratingDeltaA: null,
  ratingDeltaB: null,
  wasDisputed: false,
  needsAnswer: false,
  voidReason: null,
});

/** `friends` are the opponents, and with the player they make up every ranking. */
export function matchRoutes(
  data: FakeData,
  friends: Player[],
  matches: Match[],
): FakeRoutes {
  const steps = [];

  function confirm({ id }) {
    const match = byId(matches, id);
    const { playerA, playerB, winnerId } = match;
    const changes = [
      ratingChange(playerA, playerB, winnerId === playerA.id),
      ratingChange(playerB, playerA, winnerId === playerB.id),
    ];
    for (const [side, player] of [playerA, playerB].entries()) {
      const before = player.rating;
      player.rating += changes[side];
      player.ratedMatches++;
      steps.push({
        profileId: player.id,
        matchId: id,
        before,
        after: player.rating,
        at: match.playedAt,
      });
    }
    return Object.assign(match, {
      status: "confirmed",
      ratingDeltaA: changes[0],
      ratingDeltaB: changes[1],
    });
  }

  function career({ id }) {
    const recent = matches.filter(
      (match) => match.status === "confirmed" && playersOf(match).includes(id),
    );
    const tally = (profileId, among) => {
      const wins = among.filter(
        ({ winnerId }) => winnerId === profileId,
      ).length;
      return { wins, losses: among.length - wins };
    };
    return {
      ...tally(id, recent),
      recent,
      history: steps.filter(({ profileId }) => profileId === id),
      headToHead: tally(data.me.id, id === data.me.id ? [] : recent),
      bestRating: null,
      opponentBar: null,
    };
  }

  return {
    matches: {
      confirm,
      career,
      opponents: () => page(friends),
      get: ({ id }) => byId(matches, id),
      unconfirmed: () =>
        page(matches.filter(({ status }) => isUnconfirmed(status))),
      create({ opponentId, ...score }) {
        matches.unshift(aMatch(data.me, byId(friends, opponentId), score));
        return matches[0];
      },
    },
    rankings: {
      list({ scope }) {
        const items = [data.me, ...friends]
          .filter(({ ratedMatches }) => ratedMatches >= MATCHES_TO_BE_RANKED)
          .sort((a, b) => b.rating - a.rating)
          .map((player, index) => ({ ...player, position: index + 1 }));
        return {
          ...page(items),
          total: items.length,
          areaName: data.me[scope] ?? null,
          me: items.find(({ id }) => id === data.me.id) ?? {
            ...data.me,
            position: null,
          },
        };
      },
    },
  };
}
