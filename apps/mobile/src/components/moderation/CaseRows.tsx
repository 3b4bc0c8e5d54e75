import type { ReactNode } from "react";

import type { ListedPlayer, ListedTable } from "@edgeball/contract/moderation";

import { openReview } from "../../lib/moderation/queues";
import { dotted } from "../../lib/words/text";
import { dayName } from "../../lib/words/time";
import { IconAvatar } from "../Avatar";
import { PlayerRow } from "../people/PlayerRow";
import { Row } from "../Row";
import { lookOf } from "../tables/kind-looks";

const subtitleOf = (
  { town, since }: ListedTable | ListedPlayer,
  note?: string,
): string => [note, dotted(town, dayName(since))].filter(Boolean).join("\n");

export function TableCaseRow({
  table,
  note,
}: {
  table: ListedTable;
  note?: string;
}): ReactNode {
  const { Icon, color } = lookOf(table);
  return (
    <Row
      leading={<IconAvatar icon={Icon} color={color} size={36} />}
      title={table.name}
      subtitle={subtitleOf(table, note)}
      onPress={() => openReview("location", table.id)}
    />
  );
}

export function PlayerCaseRow({
  player,
  note,
}: {
  player: ListedPlayer;
  note?: string;
}): ReactNode {
  return (
    <PlayerRow
      player={player}
      subtitle={subtitleOf(player, note)}
      onPress={() => openReview("profile", player.id)}
    />
  );
}
