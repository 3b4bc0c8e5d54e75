import type { ReactNode } from "react";
import { View } from "react-native";
import { router, type Href } from "expo-router";

import type { League } from "@edgeball/contract/leagues";
import {
  POINTS_FOR_A_WIN,
  rivalriesOf,
  type LeagueRecord,
} from "@edgeball/rules/leagues";
import { counted } from "@edgeball/rules/text";

import { useMe } from "../../lib/auth/me";
import { useStandingsLayout } from "../../lib/events/standings";
import { recordInWords } from "../../lib/leagues/words";
import { LinkButton } from "../Button";
import { StatTiles } from "../Card";
import { StandingsHeading, StandingsLine } from "../events/Standings";
import { PingPongIcon } from "../icons";
import { MatchRow } from "../matches/MatchRow";
import { Note } from "../Note";
import { Section } from "../Section";
import { Rivalries } from "./Rivalries";

const SHOWN_RIVALRIES = 5;

// The margin keeps a thumb-sized link from making its heading taller.
const linkTo = (label: string, screen: Href): ReactNode => (
  <View className="-my-3">
    <LinkButton label={label} onPress={() => router.push(screen)} />
  </View>
);

/** The standings, the statistics and the latest results. */
export function Season({ league }: { league: League }): ReactNode {
  const { id, members, standings, longestWinStreak, mostMatches, recent } =
    league;
  const me = useMe();
  const layout = useStandingsLayout(standings);
  const inWords = (record: LeagueRecord | null): string | null =>
    record && recordInWords(record, standings, me.id);

  return (
    <>
      <Section
        label="Standings"
        aside={linkTo(
          counted(members.length, "member"),
          `/league/${id}/members`,
        )}
        hint={
          standings.some((line) => line.isProvisional)
            ? "* Provisional: counts a result that is not confirmed yet."
            : undefined
        }
      >
        <View>
          <StandingsHeading layout={layout} />
          {standings.map((line) => (
            <StandingsLine
              key={line.id}
              layout={layout}
              line={line.isMember ? line : { ...line, departure: "Has left" }}
            />
          ))}
        </View>
      </Section>
      {mostMatches ? (
        <>
          <Section label="Statistics">
            <StatTiles
              stats={[
                ["Longest win streak", inWords(longestWinStreak)],
                ["Most matches", inWords(mostMatches)],
              ]}
            />
          </Section>
          <Section
            label="Your head-to-head"
            aside={linkTo("All pairs", `/league/${id}/head-to-head`)}
          >
            <Rivalries
              rivalries={rivalriesOf(standings, me.id).slice(
                0,
                SHOWN_RIVALRIES,
              )}
            />
          </Section>
        </>
      ) : (
        <Note
          icon={PingPongIcon}
          color="accent"
          text={`Play any member and record the match. A win scores ${POINTS_FOR_A_WIN} points.`}
        />
      )}
      {recent.length > 0 && (
        <Section
          label="Recent results"
          aside={linkTo("All results", `/league/${id}/results`)}
        >
          {recent.map((match) => (
            <MatchRow key={match.id} match={match} />
          ))}
        </Section>
      )}
    </>
  );
}
