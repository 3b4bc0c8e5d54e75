import type { ReactNode } from "react";
import { View } from "react-native";
import { keepPreviousData } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";

import { CATCHMENT_KM } from "@edgeball/rules/tournaments";

import { EVENT_RESOURCES, useInvitations } from "../../lib/invites/invitations";
import { usePages } from "../../lib/pages";
import { useWhereabouts } from "../../lib/position";
import { useOverlays, useRuntime } from "../../lib/runtime/hooks";
import { Button } from "../Button";
import {
  MapPinIcon,
  PlusIcon,
  RankingIcon,
  TicketIcon,
  TrophyIcon,
} from "../icons";
import { InvitationCard } from "../invites/InvitationCard";
import { LeagueRow } from "../leagues/LeagueRow";
import { Note } from "../Note";
import { PagedList } from "../PagedList";
import { TabScreen } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";
import { TournamentRow } from "../tournaments/TournamentRow";
import { EventGroup } from "./EventGroup";

const A_FEW = { limit: 4 };

const newLeague = (): void => router.push("/league/new");
const newTournament = (): void => router.push("/tournament/new");

function WaysIn(): ReactNode {
  const { menu } = useOverlays();
  const chooseKind = (): void =>
    menu("Create", [
      { label: "New league", icon: RankingIcon, onPress: newLeague },
      { label: "New tournament", icon: TrophyIcon, onPress: newTournament },
    ]);
  return (
    <View className="flex-row gap-2.5 px-5 py-2">
      <Button
        label="Create"
        icon={PlusIcon}
        size="card"
        className="flex-1"
        onPress={chooseKind}
      />
      <Button
        label="Enter code"
        icon={TicketIcon}
        variant="secondary"
        size="card"
        className="flex-1"
        onPress={() => router.push("/invite")}
      />
    </View>
  );
}

export function EventsScreen(): ReactNode {
  const { api, refresh } = useRuntime();
  const { point, isHome } = useWhereabouts();
  const invitations = useInvitations();
  const leagues = usePages(api.leagues.mine, A_FEW);
  const tournaments = usePages(api.tournaments.mine, A_FEW);
  const nearby = usePages(api.tournaments.nearby, point, {
    placeholderData: keepPreviousData,
    // No event tells of a stranger's tournament, so a later visit reads this again.
    enabled: useIsFocused(),
  });

  const unloaded = [invitations, leagues, tournaments].find(
    ({ data }) => !data,
  );
  const refetch: typeof nearby.refetch = () =>
    refresh(EVENT_RESOURCES).then(() => nearby);

  const ownEvents = (
    <View className="gap-5 pb-2">
      <EventGroup
        label="Invitations"
        pages={invitations}
        renderItem={(invitation) => <InvitationCard invitation={invitation} />}
      />
      <EventGroup
        label="My leagues"
        pages={leagues}
        renderItem={(league) => <LeagueRow league={league} />}
        empty={
          <Note
            icon={RankingIcon}
            text="Play a season with friends."
            action={{ label: "Start one", onPress: newLeague }}
          />
        }
      />
      <EventGroup
        label="My tournaments"
        pages={tournaments}
        renderItem={(tournament) => <TournamentRow tournament={tournament} />}
        empty={
          <Note
            icon={TrophyIcon}
            text="Find a winner in one afternoon."
            action={{ label: "Host one", onPress: newTournament }}
          />
        }
      />
      <Section label="Public tournaments nearby" aside={`${CATCHMENT_KM} km`} />
    </View>
  );

  return (
    <TabScreen title="Events">
      <WaysIn />
      <Loaded
        query={{
          refetch,
          data: unloaded ? undefined : ownEvents,
          error: unloaded?.error ?? null,
        }}
        skeleton={{}}
      >
        {(header) => (
          <PagedList
            pages={{ ...nearby, refetch }}
            items={nearby.data?.items}
            header={header}
            renderItem={(tournament) => (
              <TournamentRow tournament={tournament} />
            )}
            empty={
              <Note
                icon={MapPinIcon}
                text={`None to join near ${isHome ? "your home" : "you"} for now. Host one, and Edgeball recruits players.`}
              />
            }
          />
        )}
      </Loaded>
    </TabScreen>
  );
}
