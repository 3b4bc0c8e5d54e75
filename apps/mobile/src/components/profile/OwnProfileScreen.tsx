import type { ReactNode } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import { useMe } from "../../lib/auth/me";
import { openRecordMatch } from "../../lib/matches/actions";
import { usePages } from "../../lib/pages";
import { useFriends } from "../../lib/people/friends";
import { useCityPosition } from "../../lib/rankings/queries";
import { useApi } from "../../lib/runtime/hooks";
import { homeArea } from "../../lib/words/places";
import { isNewPlayer } from "../../lib/words/players";
import { Button, LinkButton } from "../Button";
import { IconButton } from "../IconButton";
import { GearSixIcon } from "../icons";
import { MatchRow } from "../matches/MatchRow";
import { Body, TabScreen } from "../Screen";
import { Section } from "../Section";
import { CareerSections } from "./CareerSections";
import { IdentityCard } from "./IdentityCard";

function FriendsButton(): ReactNode {
  const { data: friends, hasNextPage } = useFriends();
  return (
    <Button
      label={
        friends?.items.length
          ? `Friends · ${friends.items.length}${hasNextPage ? "+" : ""}`
          : "Friends"
      }
      spoken="Friends"
      variant="secondary"
      className="flex-1"
      onPress={() => router.push("/friends")}
    />
  );
}

function UnconfirmedMatches(): ReactNode {
  const me = useMe();
  const pages = usePages(useApi().matches.unconfirmed, { limit: 5 });
  if (!pages.data?.items.length) return null;
  return (
    <Section label="Not confirmed yet">
      {pages.data.items.map((match) => (
        <MatchRow key={match.id} match={match} seenBy={me.id} />
      ))}
      {pages.hasNextPage && (
        <LinkButton label="Show more" onPress={pages.fetchNextPage} />
      )}
    </Section>
  );
}

export function OwnProfileScreen(): ReactNode {
  const me = useMe();
  const position = useCityPosition();
  return (
    <TabScreen
      title="Profile"
      corner={
        <IconButton
          icon={GearSixIcon}
          label="Settings"
          onPress={() => router.push("/settings")}
        />
      }
    >
      <Body>
        <View className="gap-2.5">
          <IdentityCard
            player={me}
            area={homeArea(me)}
            figure={[
              isNewPlayer(me) ? "Not ranked yet" : `in ${me.city}`,
              position ? `#${position}` : undefined,
            ]}
          />
          <View className="flex-row gap-2.5">
            <Button
              label="Record match"
              className="flex-1"
              onPress={openRecordMatch}
            />
            <FriendsButton />
          </View>
        </View>
        <UnconfirmedMatches />
        <CareerSections player={me} />
      </Body>
    </TabScreen>
  );
}
