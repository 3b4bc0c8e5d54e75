import type { ReactNode } from "react";
import { View } from "react-native";
import { keepPreviousData } from "@tanstack/react-query";

import type { Friend } from "@edgeball/contract/people";

import { useOpenChat } from "../../lib/chat/hooks";
import { openRecordMatch } from "../../lib/matches/actions";
import { usePages } from "../../lib/pages";
import { usePeopleActions } from "../../lib/people/actions";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { useSearch } from "../../lib/search";
import { dotted } from "../../lib/words/text";
import { Button } from "../Button";
import { MenuButton } from "../Header";
import { IconButton } from "../IconButton";
import {
  ChatCircleTextIcon,
  MagnifyingGlassIcon,
  PingPongIcon,
  UserMinusIcon,
  UsersIcon,
  XIcon,
} from "../icons";
import { PagedList } from "../PagedList";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";
import { SearchBox } from "../TextField";
import { PlayerRow } from "./PlayerRow";

const HEADINGS = {
  received: "Want to be friends",
  friends: "Your friends",
  sent: "Requests you sent",
  none: "",
};

function FriendMenu({ friend }: { friend: Friend }): ReactNode {
  const { menu } = useOverlays();
  const { unfriend } = usePeopleActions();
  const openChat = useOpenChat();
  const open = (): void =>
    menu(friend.displayName, [
      {
        label: "Message",
        icon: ChatCircleTextIcon,
        onPress: () => openChat.run({ profileId: friend.id }),
      },
      {
        label: "Record match",
        icon: PingPongIcon,
        onPress: () => openRecordMatch(friend),
      },
      {
        label: "Remove friend",
        icon: UserMinusIcon,
        destructive: true,
        onPress: () => unfriend(friend),
      },
    ]);
  return (
    <MenuButton label={`Options for ${friend.displayName}`} onPress={open} />
  );
}

function RequestButtons({ friend }: { friend: Friend }): ReactNode {
  const people = usePeopleActions();
  const name = friend.displayName;
  const isAsking = friend.friendship === "received";
  return (
    <>
      {isAsking && (
        <Button
          label="Accept"
          spoken={`Accept ${name}`}
          size="card"
          className="min-w-18"
          needsServer
          onPress={() => people.befriend(friend)}
        />
      )}
      <IconButton
        icon={XIcon}
        label={isAsking ? `Decline ${name}` : `Withdraw request to ${name}`}
        onPress={() => people.dismissRequest(friend)}
      />
    </>
  );
}

function Friends(): ReactNode {
  const pages = usePages(useApi().friends.list, { limit: 50 });
  return (
    <PagedList
      pages={pages}
      items={pages.data?.items}
      headingOf={({ friendship }) => HEADINGS[friendship]}
      renderItem={(friend) => (
        <PlayerRow
          player={friend}
          actions={
            friend.friendship === "friends" ? (
              <FriendMenu friend={friend} />
            ) : (
              <RequestButtons friend={friend} />
            )
          }
        />
      )}
      empty={
        <Empty
          icon={UsersIcon}
          title="No friends yet"
          text="Search for a name above, or add someone you have played."
        />
      }
    />
  );
}

function FoundPlayers({ q }: { q: string }): ReactNode {
  const pages = usePages(
    useApi().profiles.search,
    { q },
    { placeholderData: keepPreviousData },
  );
  return (
    <PagedList
      pages={pages}
      items={pages.data?.items}
      renderItem={(player) => (
        <PlayerRow
          player={player}
          subtitle={dotted(player.rating, player.city)}
        />
      )}
      empty={
        <Empty
          icon={MagnifyingGlassIcon}
          color="muted"
          title="Nobody by that name"
          text="Try the start of their first or last name."
        />
      }
    />
  );
}

export function FriendsScreen(): ReactNode {
  const search = useSearch();
  return (
    <DetailScreen title="Friends">
      <View className="px-5 pt-3 pb-2">
        <SearchBox label="Find a player by name" search={search} />
      </View>
      {search.q ? <FoundPlayers q={search.q} /> : <Friends />}
    </DetailScreen>
  );
}
