import type { ReactNode } from "react";
import { View } from "react-native";

import type { Entrant, Tournament } from "@edgeball/contract/tournaments";
import { isOver, isUpcoming } from "@edgeball/rules/tournaments";

import { openScreen } from "../../lib/navigation";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { useParticipant } from "../../lib/tournaments/queries";
import { ratingLine } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import {
  ChatCircleTextIcon,
  QrCodeIcon,
  UserMinusIcon,
  UsersIcon,
} from "../icons";
import { PlayerRow } from "../people/PlayerRow";
import { Empty } from "../States";
import { Tag } from "../Tag";
import { TabList } from "./TabList";

const GONE = { withdrawn: "Withdrew", removed: "Removed" };

interface Props {
  tournament: Tournament;
  actions: TournamentActions;
}

function EntrantRow({
  tournament,
  actions,
  entrant,
}: Props & { entrant: Entrant }): ReactNode {
  const who = useParticipant(tournament);
  const { id, seed, status, displayName } = entrant;
  const mayRemove =
    who.isOrganiser &&
    id !== who.id &&
    status === "entered" &&
    !isOver(tournament.status);
  return (
    <View className="pb-2">
      <PlayerRow
        player={entrant}
        subtitle={dotted(seed && `Seed ${seed}`, ratingLine(entrant))}
        selected={id === who.id}
        trailing={
          status === "entered" ? undefined : (
            <Tag label={GONE[status]} tone="muted" />
          )
        }
        actions={
          mayRemove && (
            <IconButton
              icon={UserMinusIcon}
              label={`Remove ${displayName}`}
              onPress={() => actions.remove(entrant)}
            />
          )
        }
      />
    </View>
  );
}

export function Entrants({ tournament, actions }: Props): ReactNode {
  const { chatId, inviteCode, entrants, status, recruit } = tournament;
  const organisersStep = recruit
    ? "Edgeball is recruiting players nearby. You can invite friends too."
    : "Invite players, or switch on recruitment under Details.";
  const nextStep = inviteCode ? organisersStep : "Be the first to join.";
  return (
    <TabList
      data={entrants}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <EntrantRow tournament={tournament} actions={actions} entrant={item} />
      )}
      ListHeaderComponent={
        chatId ? (
          <View className="flex-row gap-2.5 pb-4">
            {inviteCode ? (
              <Button
                label="Invite"
                icon={QrCodeIcon}
                variant="secondary"
                className="flex-1"
                onPress={actions.invite}
              />
            ) : null}
            <Button
              label="Group chat"
              icon={ChatCircleTextIcon}
              variant="secondary"
              className="flex-1"
              onPress={() => openScreen("chat", chatId)}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <Empty
          icon={UsersIcon}
          title="No entrants"
          text={isUpcoming(status) ? nextStep : "Nobody had joined."}
        />
      }
    />
  );
}
