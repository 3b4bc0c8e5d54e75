import type { ServerEvent, ServerPayloads } from "@edgeball/contract/socket";

/** Reaches sockets on every server process. */
export interface Realtime {
  emit<Event extends ServerEvent>(
    rooms: string[],
    event: Event,
    payload: ServerPayloads[Event],
  ): void;
  disconnect(room: string): void;
}

export const rooms = {
  player: (profileId: string): string => `player:${profileId}`,
  session: (sessionId: string): string => `session:${sessionId}`,
  area: (cell: string): string => `area:${cell}`,
  tournament: (id: string): string => `tournament:${id}`,
};
