import type { ReactNode } from "react";
import { View } from "react-native";

import {
  sentenceOf,
  type Notification,
  type Question,
  type Target,
} from "@edgeball/contract/notifications";

import { useAction } from "../../lib/action";
import { openScreen } from "../../lib/navigation";
import { ANSWERS, type Answer } from "../../lib/notifications/answers";
import { useAgenda } from "../../lib/play/queries";
import { useClashGuard } from "../../lib/requests/clash";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { dayAndTime, whenItWas } from "../../lib/words/time";
import { Avatar, IconAvatar } from "../Avatar";
import { Button } from "../Button";
import { BellIcon } from "../icons";
import { Tag } from "../Tag";
import { Text } from "../Text";
import { Touch } from "../Touch";

function AnswerButtons({
  question,
  target,
  askedAt,
}: {
  question: Question;
  target: Target;
  askedAt: string;
}): ReactNode {
  const api = useApi();
  const { confirm, toast } = useOverlays();
  const proposal = useAgenda().data?.proposals.find(
    ({ id }) => id === question.id,
  );
  const unlessClashing = useClashGuard(proposal, proposal?.replacesId);
  const reply = useAction(
    (answer: Answer) => answer.send(api, question.id, askedAt),
    {
      refresh: ["notifications"],
      onDone(_, { outcome }) {
        if (!outcome) return;
        const onPress = (): void => openScreen(target.type, target.id);
        toast({ text: outcome, action: { label: "View", onPress } });
      },
    },
  );

  function choose(answer: Answer, isYes: boolean): void {
    const { label, warning } = answer;
    const send = (): void => reply.run(answer);
    if (warning)
      confirm({ title: `${label}?`, text: warning, label, onConfirm: send });
    else if (isYes) unlessClashing(`${label} anyway`, send);
    else send();
  }

  return (
    <View className="flex-row gap-2.5">
      {ANSWERS[question.type]?.map((answer, index) => (
        <Button
          key={answer.label}
          label={answer.label}
          variant={index === 0 ? "primary" : "secondary"}
          size="card"
          needsServer
          disabled={reply.isBusy}
          className="flex-1"
          onPress={() => choose(answer, index === 0)}
        />
      ))}
    </View>
  );
}

export function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactNode {
  const { actor, text, eventAt, target, question, isRead, createdAt } =
    notification;
  return (
    <View className="gap-3 border border-hairline bg-card px-4 py-3">
      <View className="flex-row items-start gap-3">
        {actor ? (
          <Touch
            label={`${actor.displayName}'s profile`}
            onPress={() => openScreen("player", actor.id)}
          >
            <Avatar player={actor} />
          </Touch>
        ) : (
          <IconAvatar icon={BellIcon} color="accent" />
        )}
        <Touch
          label={sentenceOf(notification)}
          onPress={() => openScreen(target.type, target.id)}
          className="min-h-11 flex-1 justify-center gap-1"
        >
          <Text size="sm">
            {actor && (
              <Text size="sm" medium>
                {actor.displayName}{" "}
              </Text>
            )}
            {text}
          </Text>
          {eventAt ? (
            <Text size="sm" medium>
              {dayAndTime(eventAt)}
            </Text>
          ) : null}
          <View className="flex-row items-center gap-2">
            <Text size="xs" tone="muted">
              {whenItWas(createdAt)}
            </Text>
            {!isRead && !question && <Tag label="New" tone="accent" />}
          </View>
        </Touch>
      </View>
      {question && (
        <AnswerButtons
          question={question}
          target={target}
          askedAt={createdAt}
        />
      )}
    </View>
  );
}
