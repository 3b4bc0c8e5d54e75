import type { ReactNode } from "react";
import { View } from "react-native";

import type { MatchRequest } from "@edgeball/contract/requests";
import { levelFit } from "@edgeball/rules/rating";

import { useMe } from "../../lib/auth/me";
import { openScreen } from "../../lib/navigation";
import { FIT_IN_WORDS, isNewPlayer } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { Avatar } from "../Avatar";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { TypeTag } from "./RequestType";

/** Who is asking, and how they compare with the viewer. */
export function RequestHead({
  request: { creator, type, isFriend },
}: {
  request: MatchRequest;
}): ReactNode {
  const me = useMe();
  const fit = levelFit(me.rating, creator.rating);
  const standing = creator.id === me.id ? "you" : FIT_IN_WORDS[fit];
  const remarks = dotted(
    isNewPlayer(creator) && "new\u00a0player",
    isFriend && "friend",
  );

  return (
    <Touch
      label={dotted(
        creator.displayName,
        creator.rating,
        standing,
        remarks,
        type,
      )}
      onPress={() => openScreen("player", creator.id)}
      className="flex-row items-center gap-3"
    >
      <Avatar player={creator} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text medium numberOfLines={1} className="flex-1">
            {creator.displayName}
          </Text>
          <TypeTag type={type} />
        </View>
        <Text size="sm" tone="muted">
          {creator.rating} ·{" "}
          <Text
            size="sm"
            tone={standing === FIT_IN_WORDS.even ? "green" : "muted"}
          >
            {standing}
          </Text>
          {remarks && ` · ${remarks}`}
        </Text>
      </View>
    </Touch>
  );
}
