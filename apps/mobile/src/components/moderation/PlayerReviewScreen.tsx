import type { ReactNode } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import type { PlayerReview } from "@edgeball/contract/moderation";

import { useDecision } from "../../lib/moderation/decisions";
import { usePlayerReview } from "../../lib/moderation/queues";
import { ratingLine } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { ProhibitIcon, ShieldCheckIcon } from "../icons";
import { Note } from "../Note";
import { PlayerRow } from "../people/PlayerRow";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { OpenReports, PastRecord } from "./CaseSections";
import { ReviewedPhotos } from "./ReviewedPhotos";

function Verdicts({ player }: { player: PlayerReview }): ReactNode {
  const restore = useDecision("restorePlayer");
  if (player.suspensionReason)
    return <Footer {...restore(player.id)} label="Restore player" />;
  return player.isModerator ? null : (
    <Footer
      label="Suspend"
      variant="destructive"
      needsServer
      onPress={() => router.push(`/moderation/player/${player.id}/suspend`)}
    />
  );
}

function Findings({ player }: { player: PlayerReview }): ReactNode {
  const { photoId, photoUrl, suspensionReason } = player;
  return (
    <Body>
      <View className="gap-2.5">
        <PlayerRow
          player={player}
          subtitle={dotted(ratingLine(player), player.town)}
        />
        {suspensionReason ? (
          <Note
            icon={ProhibitIcon}
            color="red"
            text={`Suspended: ${suspensionReason}`}
          />
        ) : null}
        {player.isModerator && (
          <Note
            icon={ShieldCheckIcon}
            text="A moderator can't be suspended until whoever runs the server revokes the role."
          />
        )}
      </View>
      <OpenReports file={player} />
      <ReviewedPhotos
        name={player.displayName}
        photos={photoId && photoUrl ? [{ id: photoId, url: photoUrl }] : []}
      />
      <PastRecord file={player} />
    </Body>
  );
}

export function PlayerReviewScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Review player">
      <Loaded query={usePlayerReview(id)}>
        {(player) => (
          <>
            <Findings player={player} />
            <Verdicts player={player} />
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}
