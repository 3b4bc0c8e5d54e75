import type { ReactNode } from "react";
import { router } from "expo-router";

import { Refusal } from "@edgeball/contract/errors";
import type { League } from "@edgeball/contract/leagues";
import { MIN_LEAGUE_MEMBERS } from "@edgeball/rules/leagues";

import { openInvite, useInvitations } from "../../lib/invites/invitations";
import { useLeague } from "../../lib/leagues/queries";
import { inviteAndChat } from "../events/event-looks";
import { EventButtons } from "../events/EventButtons";
import { HourglassIcon } from "../icons";
import { InvitationScreen } from "../invites/InvitationScreen";
import { Note } from "../Note";
import { Body, DetailScreen, Footer } from "../Screen";
import { Empty, Loaded } from "../States";
import { Text } from "../Text";
import { LeagueMenu } from "./LeagueMenu";
import { Season } from "./Season";

/** A league of one. If the others have left, what they played still shows. */
function Waiting({ league }: { league: League }): ReactNode {
  if (league.recent.length === 0)
    return (
      <Empty
        icon={HourglassIcon}
        title="Waiting for players"
        text="The league starts once a second player accepts an invitation or joins with the code."
      />
    );
  return (
    <>
      <Note
        icon={HourglassIcon}
        color="amber"
        text="Waiting for players. The season goes on once someone joins."
      />
      <Season league={league} />
    </>
  );
}

function LeagueBody({ league }: { league: League }): ReactNode {
  const { id, description, members } = league;
  const isWaiting = members.length < MIN_LEAGUE_MEMBERS;
  return (
    <>
      <Body>
        {description ? (
          <Text size="sm" tone="muted" className="-my-1 text-center">
            {description}
          </Text>
        ) : null}
        <EventButtons commands={inviteAndChat("league", league)} />
        {isWaiting ? <Waiting league={league} /> : <Season league={league} />}
      </Body>
      {isWaiting ? (
        <Footer
          label="Invite players"
          onPress={() => openInvite("league", id)}
        />
      ) : (
        <Footer
          label="Record league match"
          onPress={() => router.push(`/league/${id}/record`)}
        />
      )}
    </>
  );
}

/** The league for a member, and the invitation for one who has yet to answer it. */
export function LeagueScreen({ id }: { id: string }): ReactNode {
  const { data, error, refetch } = useLeague(id);
  const invitations = useInvitations();
  const isOutsider = error instanceof Refusal && error.code === "NOT_FOUND";
  const league = isOutsider ? undefined : data;
  const invitation = invitations.data?.items.find((one) => one.id === id);
  if (invitation && !league)
    return <InvitationScreen invitation={invitation} />;

  const mayBeInvited = isOutsider && invitations.isFetching;
  return (
    <DetailScreen
      title={league?.name ?? "League"}
      action={league && <LeagueMenu league={league} />}
    >
      <Loaded
        query={{ refetch, data: league, error: mayBeInvited ? null : error }}
        skeleton={{ shape: "league" }}
      >
        {(loaded) => <LeagueBody league={loaded} />}
      </Loaded>
    </DetailScreen>
  );
}
