import type { PlayerReview } from "@edgeball/contract/moderation";

import { byId, page, type FakeRoutes } from "./api";
import { aPlayer } from "./data";

const since = new Date().toISOString();

export const aReportedPlayer = (
  name: string,
  reason: string,
  excerpt: string,
): PlayerReview => ({
  ...aPlayer(name),
  town: "Berlin",
  photoId: null,
  isModerator: false,
  suspensionReason: null,
  reporterCount: 1,
  reports: [
    {
      id: crypto.randomUUID(),
      reason,
      excerpt,
      status: "open",
      createdAt: since,
    },
  ],
  history: [],
});

export function moderationRoutes(players: PlayerReview[]): FakeRoutes {
  const waiting = () => players.filter((player) => !player.suspensionReason);
  return {
    moderation: {
      counts: () => ({
        pendingTables: 0,
        pendingEdits: 0,
        reportedTables: 0,
        reportedPlayers: waiting().length,
      }),
      reportedPlayers: () =>
        page(
          waiting().map((player) => ({
            ...player,
            since,
            reportCount: player.reports.length,
            firstReason: player.reports[0].reason,
          })),
        ),
      player: ({ id }) => byId(players, id),
      suspendPlayer({ id, reason }) {
        byId(players, id).suspensionReason = reason;
        return { ok: true };
      },
    },
  };
}
