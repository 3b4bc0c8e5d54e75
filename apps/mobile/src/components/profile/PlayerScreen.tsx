import type { ReactNode } from "react";
import { View } from "react-native";

import { useMe } from "../../lib/auth/me";
import { openRecordMatch } from "../../lib/matches/actions";
import { useOpponentBar, useProfile } from "../../lib/matches/queries";
import { InfoIcon } from "../icons";
import { ReviewRow } from "../moderation/ReviewRow";
import { Note } from "../Note";
import { ContactButtons, PlayerMenu } from "../people/PlayerActions";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { CareerSections } from "./CareerSections";
import { IdentityCard } from "./IdentityCard";

export function PlayerScreen({ id }: { id: string }): ReactNode {
  const query = useProfile(id);
  const isOther = useMe().id !== id && !query.data?.isDeleted;
  const isOpponent = useOpponentBar(id) === null;

  return (
    <DetailScreen
      title="Player"
      action={isOther && query.data && <PlayerMenu player={query.data} />}
    >
      <Loaded query={query} skeleton={{ shape: "detail" }}>
        {(player) => (
          <>
            <Body>
              <View className="gap-2.5">
                <IdentityCard
                  player={player}
                  area={player.city}
                  figure={["Rating", player.rating]}
                />
                {isOther && <ContactButtons player={player} />}
                {isOther && <ReviewRow type="profile" id={id} />}
              </View>
              {player.isDeleted ? (
                <Note
                  icon={InfoIcon}
                  text="This account was deleted. Its matches stay in other players' histories."
                />
              ) : (
                <CareerSections player={player} />
              )}
            </Body>
            {isOpponent && (
              <Footer
                label="Record match"
                onPress={() => openRecordMatch(player)}
              />
            )}
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}
