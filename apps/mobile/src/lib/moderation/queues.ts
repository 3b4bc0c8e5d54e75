import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";

import type {
  LogEntry,
  PlayerReview,
  QueueCounts,
} from "@edgeball/contract/moderation";

import { useMe } from "../auth/me";
import { useApi } from "../runtime/hooks";

export const useIsModerator = (): boolean => useMe().role === "moderator";

export const useQueueCounts = (): UseQueryResult<QueueCounts> =>
  useQuery(useApi().moderation.counts.queryOptions({ staleTime: 0 }));

export const usePlayerReview = (id: string): UseQueryResult<PlayerReview> =>
  useQuery(
    useApi().moderation.player.queryOptions({ input: { id }, staleTime: 0 }),
  );

/** Players and other moderators change these lists, so each visit reads them anew. */
export const NOT_KEPT = { gcTime: 0 };

export const openReview = (type: LogEntry["targetType"], id: string): void =>
  router.push(`/moderation/${type === "location" ? "table" : "player"}/${id}`);
