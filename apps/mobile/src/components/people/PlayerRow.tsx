import type { ReactNode } from "react";

import type { Player } from "@edgeball/contract/profiles";

import { openScreen } from "../../lib/navigation";
import { ratingLine } from "../../lib/words/players";
import { Avatar } from "../Avatar";
import { Row, type RowProps } from "../Row";

export const playerRowProps = (
  player: Player,
): Pick<RowProps, "title" | "subtitle" | "leading"> => ({
  title: player.displayName,
  subtitle: ratingLine(player),
  leading: <Avatar player={player} size={36} />,
});

/** Opens the player's profile, unless told otherwise. */
export function PlayerRow({
  player,
  ...row
}: { player: Player } & Partial<RowProps>): ReactNode {
  return (
    <Row
      {...playerRowProps(player)}
      onPress={() => openScreen("player", player.id)}
      {...row}
    />
  );
}
