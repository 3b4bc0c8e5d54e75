import type { ReactNode } from "react";
import { useForm, useStore } from "@tanstack/react-form";

import { prose } from "@edgeball/contract/fields";
import type { Player } from "@edgeball/contract/profiles";

import { useAction } from "../../lib/action";
import { useComplaint } from "../../lib/form-complaint";
import { fieldProps, required, textProps } from "../../lib/forms";
import { useLeaveGuard } from "../../lib/leave-guard";
import { MODERATED } from "../../lib/moderation/decisions";
import { usePlayerReview } from "../../lib/moderation/queues";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { WarningCircleIcon } from "../icons";
import { Note } from "../Note";
import { OptionList, plainOptions } from "../OptionList";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { TextField } from "../TextField";

const REASONS = [
  "Abuse or threats",
  "Spam or scams",
  "Not showing up for games",
  "False results",
  "An offensive name or photo",
  "Breaking the community rules",
];

const details = prose(0, 300, "Keep it to 300 characters.");

function SuspendForm({ player }: { player: Player }): ReactNode {
  const { toast } = useOverlays();
  const form = useForm({
    defaultValues: { reason: "", details: "" },
    onSubmit: ({ value }): void =>
      suspend.run({
        id: player.id,
        reason: `${value.reason}. ${value.details.trim()}`,
      }),
    onSubmitInvalid: useComplaint(),
  });
  const leave = useLeaveGuard(
    useStore(form.store, ({ values }) => values.details !== ""),
  );
  const suspend = useAction(useApi().moderation.suspendPlayer.call, {
    refresh: MODERATED,
    retry: form.handleSubmit,
    onDone() {
      leave();
      toast({ text: `${player.displayName} is suspended.` });
    },
  });

  return (
    <>
      <Body>
        <Note
          icon={WarningCircleIcon}
          color="amber"
          text={`${player.displayName} will be signed out, and leave Play and the rankings. Their coming games will be called off.`}
        />
        <form.Field name="reason" validators={required("Choose a reason.")}>
          {(field) => (
            <OptionList
              {...fieldProps(field)}
              label="The reason they are given"
              options={plainOptions(REASONS)}
            />
          )}
        </form.Field>
        <form.Field name="details" validators={{ onChange: details }}>
          {(field) => (
            <TextField
              {...textProps(field)}
              label="Details (optional)"
              hint="They read this, so give no clue to who reported them."
              multiline
            />
          )}
        </form.Field>
      </Body>
      <Footer
        label="Suspend player"
        variant="destructive"
        needsServer
        busy={suspend.isBusy}
        onPress={form.handleSubmit}
      />
    </>
  );
}

export function SuspendScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Suspend player">
      <Loaded
        query={usePlayerReview(id)}
        skeleton={{ shape: "form", count: 3 }}
      >
        {(player) => <SuspendForm player={player} />}
      </Loaded>
    </DetailScreen>
  );
}
