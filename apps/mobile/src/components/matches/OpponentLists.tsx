import type { ReactNode } from "react";
import { View } from "react-native";
import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";

import type { Player } from "@edgeball/contract/profiles";

import { usePages } from "../../lib/pages";
import { useApi } from "../../lib/runtime/hooks";
import { useSearch } from "../../lib/search";
import { Button } from "../Button";
import { UsersIcon } from "../icons";
import { PagedList } from "../PagedList";
import { PlayerRow } from "../people/PlayerRow";
import { Body } from "../Screen";
import { Section } from "../Section";
import { Empty } from "../States";
import { SearchBox } from "../TextField";

const QUESTION = "Who did you play?";

interface Props {
  chosenId?: string;
  onChoose(opponent: Player): void;
}

const renderChoice = (
  player: Player,
  { chosenId, onChoose }: Props,
): ReactNode => (
  <PlayerRow
    key={player.id}
    player={player}
    selected={player.id === chosenId}
    onPress={() => onChoose(player)}
  />
);

export function FriendlyOpponents(choice: Props): ReactNode {
  const search = useSearch();
  const pages = usePages(
    useApi().matches.opponents,
    { q: search.q },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  return (
    <>
      <View className="px-5 pt-3">
        <SearchBox label="Search by name" search={search} />
      </View>
      <PagedList
        pages={pages}
        items={pages.data?.items}
        headingOf={() => QUESTION}
        renderItem={(player) => renderChoice(player, choice)}
        empty={
          <Empty
            icon={UsersIcon}
            title={search.q ? "Nobody by that name" : "No opponents yet"}
            text="You can record a match against a friend, or a player who has answered you in a chat."
          >
            <Button
              label="Find friends"
              onPress={() => router.push("/friends")}
            />
          </Empty>
        }
      />
    </>
  );
}

export function LeagueOpponents({
  rivals,
  ...choice
}: Props & { rivals: Player[] }): ReactNode {
  return (
    <Body>
      <Section label={QUESTION}>
        {rivals.map((player) => renderChoice(player, choice))}
      </Section>
    </Body>
  );
}
