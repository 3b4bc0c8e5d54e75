import type { ReactNode } from "react";
import { View } from "react-native";

import type { Entrant, Tournament } from "@edgeball/contract/tournaments";
import {
  entriesHaveClosed,
  isOver,
  isUpcoming,
} from "@edgeball/rules/tournaments";

import { useNow } from "../../lib/clock";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { useParticipant } from "../../lib/tournaments/queries";
import { DEPARTURES } from "../../lib/tournaments/words";
import { ratingLine } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { inviteAndChat } from "../events/event-looks";
import { EventButtons } from "../events/EventButtons";
import { IconButton } from "../IconButton";
import { UserMinusIcon, UsersIcon } from "../icons";
import { PlayerRow } from "../people/PlayerRow";
import { Empty } from "../States";
import { Tag } from "../Tag";
import { RecruitSwitch } from "./RecruitSwitch";
import { TabList } from "./TabList";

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
  const departure = DEPARTURES[status];
  const mayRemove =
    who.isOrganiser &&
    id !== who.id &&
    status === "entered" &&
    !isOver(tournament.status);
  return (
    <View className="pb-2">
      <PlayerRow
        player={entrant}
        subtitle={dotted(
          seed && `Seed ${seed}`,
          !departure && ratingLine(entrant),
        )}
        selected={id === who.id}
        trailing={departure && <Tag label={departure} tone="muted" />}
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

function NoEntrants({ tournament, actions }: Props): ReactNode {
  const { status, visibility, recruit } = tournament;
  const { isOrganiser } = useParticipant(tournament);
  const now = useNow();
  const look = { icon: UsersIcon, title: "No entrants" };
  if (!isUpcoming(status)) return <Empty {...look} text="Nobody had joined." />;
  if (entriesHaveClosed(tournament, now))
    return <Empty {...look} text="Nobody joined before the deadline." />;
  if (!isOrganiser) return <Empty {...look} text="Be the first to join." />;
  return (
    <Empty
      {...look}
      text={
        recruit
          ? "Edgeball is recruiting players nearby. You can invite friends too."
          : "Invite friends, or let Edgeball find players."
      }
    >
      <RecruitSwitch
        visibility={visibility}
        recruit={recruit}
        onChange={actions.setRecruit}
      />
    </Empty>
  );
}

export function Entrants({
  tournament,
  actions,
  head,
}: Props & { head: ReactNode }): ReactNode {
  const { chatId, entrants } = tournament;
  return (
    <TabList
      data={entrants}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <EntrantRow tournament={tournament} actions={actions} entrant={item} />
      )}
      ListHeaderComponent={
        head || chatId ? (
          <View className="gap-2.5 pb-4">
            {head}
            {chatId !== null && (
              <EventButtons
                commands={inviteAndChat("tournament", tournament)}
              />
            )}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <NoEntrants tournament={tournament} actions={actions} />
      }
    />
  );
}
