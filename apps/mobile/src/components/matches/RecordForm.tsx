import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import type { NewResult } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";

import { useAction } from "../../lib/action";
import { useMe } from "../../lib/auth/me";
import { MATCH_RESOURCES } from "../../lib/matches/actions";
import { useShowMatch } from "../../lib/matches/queries";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { firstName } from "../../lib/words/players";
import { OpponentField } from "./OpponentField";
import { FriendlyOpponents, LeagueOpponents } from "./OpponentLists";
import { ScoreForm, type ScoreFormHandle } from "./ScoreForm";
import { TwinSheet } from "./TwinSheet";

interface Props {
  opponent?: Player;
  /** For a league match. Saving then returns to the league, whose standings count it at once. */
  league?: { id: string; name: string; rivals: Player[] };
}

/** Records the viewer's own match: first the opponent, then the score. */
export function RecordForm({ opponent: given, league }: Props): ReactNode {
  const me = useMe();
  const { toast } = useOverlays();
  const form = useRef<ScoreFormHandle>(null);
  const [opponent, setOpponent] = useState(given);
  const [isChoosing, setIsChoosing] = useState(!given);
  const [doubted, setDoubted] = useState<NewResult>();
  // Remembered, so that Retry sends the same call and cannot record the match twice.
  const isAnotherMatch = useRef(false);

  const leaveFor = (matchId: string): void =>
    form.current?.leave(() => router.replace(`/match/${matchId}`));
  const show = useShowMatch();
  const save = useAction(useApi().matches.create.call, {
    refresh: MATCH_RESOURCES,
    retry: () => form.current?.submit(),
    onDone(match) {
      show(match);
      if (!league) return leaveFor(match.id);
      form.current?.leave();
      toast({ text: `Sent to ${firstName(match.playerB)} to confirm.` });
    },
    onRefused({ code }, result) {
      if (code !== "POSSIBLE_DUPLICATE") return false;
      setDoubted(result);
      return true;
    },
  });

  const choice = {
    chosenId: opponent?.id,
    onChoose(player: Player): void {
      if (player.id !== opponent?.id) isAnotherMatch.current = false;
      setOpponent(player);
      setIsChoosing(false);
    },
  };
  const chooser = league ? (
    <LeagueOpponents {...choice} rivals={league.rivals} />
  ) : (
    <FriendlyOpponents {...choice} />
  );

  return (
    <>
      {isChoosing && chooser}
      {opponent && (
        // Hidden, not removed, so that a change of opponent keeps the scores.
        <View style={{ flex: 1, display: isChoosing ? "none" : "flex" }}>
          <ScoreForm
            ref={form}
            players={{ a: me, b: opponent }}
            header={
              <OpponentField
                opponent={opponent}
                leagueName={league?.name}
                onPress={() => setIsChoosing(true)}
              />
            }
            note={`${firstName(opponent)} has 72 hours to confirm or dispute. Ratings change once the result is confirmed.`}
            submitLabel="Send for confirmation"
            busy={save.isBusy}
            onSubmit={(score) =>
              save.run({
                ...score,
                opponentId: opponent.id,
                leagueId: league?.id,
                isAnotherMatch: isAnotherMatch.current,
              })
            }
          />
        </View>
      )}
      {opponent && doubted && (
        <TwinSheet
          opponent={opponent}
          result={doubted}
          onSame={leaveFor}
          onAnother={() => {
            isAnotherMatch.current = true;
            form.current?.submit();
          }}
          onClose={() => setDoubted(undefined)}
        />
      )}
    </>
  );
}
