import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import type { Page } from "@edgeball/contract/fields";
import type { EventRef, GuestList } from "@edgeball/contract/invites";
import type { Player } from "@edgeball/contract/profiles";
import { counted } from "@edgeball/rules/text";

import { useAction } from "../../lib/action";
import { toggled } from "../../lib/forms";
import type { Pages } from "../../lib/pages";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { CheckRow } from "../CheckRow";
import { UsersIcon } from "../icons";
import { Note } from "../Note";
import { PagedList } from "../PagedList";
import { PlayerRow, playerRowProps } from "../people/PlayerRow";
import { Footer } from "../Screen";
import { Section } from "../Section";
import { Tag, type TagProps } from "../Tag";
import { CodeCard } from "./CodeCard";

interface Props {
  event: EventRef;
  guestList: GuestList;
  friends: Pages<Page<Player>>;
}

export function CodeAndFriends({
  event,
  guestList: { name, code, joinedIds, invitedIds },
  friends,
}: Props): ReactNode {
  const { toast } = useOverlays();
  const [ticked, setTicked] = useState<string[]>([]);
  const send = useAction(useApi().invites.send.call, {
    refresh: ["invites"],
    onDone(_, sent) {
      setTicked([]);
      toast({ text: `${counted(sent.profileIds.length, "invitation")} sent.` });
    },
  });

  function tagOf(id: string): TagProps | false {
    if (joinedIds.includes(id)) return { label: "Joined", tone: "green" };
    return invitedIds.includes(id) && { label: "Invited", tone: "amber" };
  }

  function renderFriend(friend: Player): ReactNode {
    const tag = tagOf(friend.id);
    return tag ? (
      <PlayerRow
        player={friend}
        spoken={`${friend.displayName}, ${tag.label}`}
        trailing={<Tag {...tag} />}
      />
    ) : (
      <CheckRow
        {...playerRowProps(friend)}
        role="checkbox"
        checked={ticked.includes(friend.id)}
        onPress={() => setTicked(toggled(ticked, friend.id))}
      />
    );
  }

  const profileIds = ticked.filter((id) => !tagOf(id));
  const joinedLast = (a: Player, b: Player): number =>
    Number(joinedIds.includes(a.id)) - Number(joinedIds.includes(b.id));
  return (
    <>
      <PagedList
        pages={friends}
        items={friends.data && [...friends.data.items].sort(joinedLast)}
        header={
          <View className="gap-5 pb-2">
            <CodeCard name={name} code={code} />
            <Section label="Invite friends" />
          </View>
        }
        renderItem={renderFriend}
        empty={
          <Note
            icon={UsersIcon}
            text="Friends can be invited without the code."
            action={{
              label: "Find friends",
              onPress: () => router.push("/friends"),
            }}
          />
        }
      />
      {profileIds.length > 0 && (
        <Footer
          label={`Invite ${counted(profileIds.length, "friend")}`}
          needsServer
          busy={send.isBusy}
          onPress={() => send.run({ ...event, profileIds })}
        />
      )}
    </>
  );
}
