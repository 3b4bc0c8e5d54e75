import type { ReactNode } from "react";
import { View } from "react-native";

import type { Player } from "@edgeball/contract/profiles";
import { ratingChange, signed } from "@edgeball/rules/rating";
import { palette } from "@edgeball/ui";

import { useMe } from "../../lib/auth/me";
import { Avatar } from "../Avatar";
import { CaretRightIcon } from "../icons";
import { Section } from "../Section";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { RatingDelta } from "./RatingDelta";

interface Props {
  opponent: Player;
  leagueName?: string;
  onPress(): void;
}

/** The chosen opponent, and what the viewer's rating stands to gain or lose. */
export function OpponentField({
  opponent,
  leagueName,
  onPress,
}: Props): ReactNode {
  const me = useMe();
  const gain = ratingChange(me, opponent, true);
  const loss = ratingChange(me, opponent, false);
  return (
    <Section label={leagueName ? `Opponent in ${leagueName}` : "Opponent"}>
      <Touch
        label={`Opponent, ${opponent.displayName}, win ${signed(gain)}, lose ${signed(loss)}`}
        onPress={onPress}
        className="flex-row items-center gap-3 border border-hairline bg-card px-4 py-2.5"
      >
        <Avatar player={opponent} />
        <View className="flex-1">
          <Text numberOfLines={2}>{opponent.displayName}</Text>
          <Text size="sm" tone="muted">
            {opponent.rating} · win&nbsp;
            <RatingDelta size="sm" change={gain} />, lose&nbsp;
            <RatingDelta size="sm" change={loss} />
          </Text>
        </View>
        <CaretRightIcon size={18} color={palette.muted} />
      </Touch>
    </Section>
  );
}
