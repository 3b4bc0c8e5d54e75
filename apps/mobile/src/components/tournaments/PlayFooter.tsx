import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShownFixture, Tournament } from "@edgeball/contract/tournaments";
import type { Spot } from "@edgeball/rules/draws";
import { counted } from "@edgeball/rules/text";

import { openScreen } from "../../lib/navigation";
import { useOverlays } from "../../lib/runtime/hooks";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { agendaOf, rivalName, waitInWords } from "../../lib/tournaments/agenda";
import { useParticipant } from "../../lib/tournaments/queries";
import { pairingInWords } from "../../lib/tournaments/words";
import { PingPongIcon } from "../icons";
import { Footer } from "../Screen";
import { Text } from "../Text";

interface Props {
  tournament: Tournament;
  actions: TournamentActions;
  onOpen(fixture: Spot): void;
}

function ScorersFooter({
  tournament,
  actions,
  fixtures,
}: Props & { fixtures: ShownFixture[] }): ReactNode {
  const { menu } = useOverlays();
  const choices = fixtures.map((fixture) => ({
    label: pairingInWords(fixture, tournament, null),
    icon: PingPongIcon,
    onPress: () => actions.score(fixture),
  }));
  const only = choices.length === 1 ? choices[0] : undefined;
  return (
    <Footer
      label="Enter a result"
      onPress={only?.onPress ?? (() => menu("Which match?", choices))}
    />
  );
}

/** From the draw on: the viewer's most pressing step, or why there is none. */
export function PlayFooter(props: Props): ReactNode {
  const { tournament, actions, onOpen } = props;
  const who = useParticipant(tournament);
  const { toAnswer, toPlay, toReview, toScore } = agendaOf(tournament, who);
  const [waiting] = toReview;
  const review = waiting && {
    label: `Review ${counted(toReview.length, "result")}`,
    onPress: () => onOpen(waiting),
  };

  // A result that counts already only waits to be rated, so play comes first.
  if (toAnswer?.result && !(toAnswer.outcome && (toPlay || review))) {
    const { id, status } = toAnswer.result;
    return (
      <Footer
        label={
          status === "disputed"
            ? "Settle disputed result"
            : `Confirm result against ${rivalName(tournament, toAnswer, who)}`
        }
        onPress={() => openScreen("match", id)}
      />
    );
  }
  if (toPlay) {
    return (
      <Footer
        label={
          review
            ? "Enter your result"
            : `Enter result against ${rivalName(tournament, toPlay, who)}`
        }
        secondary={review}
        onPress={() => actions.score(toPlay)}
      />
    );
  }
  if (review) return <Footer {...review} />;
  if (toScore.length > 0)
    return <ScorersFooter {...props} fixtures={toScore} />;

  const wait = tournament.status === "running" && waitInWords(tournament, who);
  return wait ? (
    <View aria-live="polite" className="border-t border-hairline px-5 py-3.5">
      <Text size="sm" tone="muted" className="text-center">
        {wait}
      </Text>
    </View>
  ) : null;
}
