import type { ReactNode } from "react";
import { useForm, useStore } from "@tanstack/react-form";
import { skipToken, useQuery } from "@tanstack/react-query";

import { prose } from "@edgeball/contract/fields";

import { useAction } from "../../lib/action";
import { useComplaint } from "../../lib/form-complaint";
import { fieldProps, required, textProps } from "../../lib/forms";
import { useLeaveGuard } from "../../lib/leave-guard";
import type { ReportSubject } from "../../lib/people/actions";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { ShieldCheckIcon } from "../icons";
import { Note } from "../Note";
import { OptionList, plainOptions } from "../OptionList";
import { Body, DetailScreen, Footer } from "../Screen";
import { TextField } from "../TextField";

const PLAYER_REASONS = [
  "Did not show up",
  "Rude or threatening",
  "Spam or scam",
  "False results",
  "Offensive name or photo",
  "Something else",
];
const TABLE_REASONS = [
  "The table is gone",
  "Broken or unplayable",
  "Not open to the public",
  "Listed twice",
  "Offensive text or photo",
  "Something else",
];

const details = prose(0, 500, "Keep it to 500 characters.");

function whatIsShared({ messageId, requestId }: ReportSubject): string {
  if (messageId) return "Moderators see this one message, never your chat.";
  return requestId
    ? "Moderators see this request's note."
    : "Only moderators see your report.";
}

/** Names who or what is reported, once that is known. */
function useQuestion({ targetType, targetId: id }: ReportSubject): string {
  const { locations, profiles } = useApi();
  const isTable = targetType === "location";
  const table = useQuery(
    locations.get.queryOptions({ input: isTable ? { id } : skipToken }),
  ).data;
  const player = useQuery(
    profiles.get.queryOptions({ input: isTable ? skipToken : { id } }),
  ).data;
  if (player) return `What happened with ${player.displayName}?`;
  return table ? `What is wrong at ${table.name}?` : "What is wrong?";
}

export function ReportScreen(subject: ReportSubject): ReactNode {
  const { toast } = useOverlays();
  const isTable = subject.targetType === "location";
  const question = useQuestion(subject);
  const form = useForm({
    defaultValues: { reason: "", details: "" },
    onSubmit: ({ value }): void =>
      send.run({
        ...subject,
        reason: [value.reason, value.details.trim()].filter(Boolean).join(": "),
      }),
    onSubmitInvalid: useComplaint(),
  });
  const leave = useLeaveGuard(
    useStore(form.store, ({ values }) => values.details !== ""),
  );
  const send = useAction(useApi().reports.create.call, {
    retry: form.handleSubmit,
    onDone() {
      leave();
      toast({ text: "Thank you. A moderator will look at it." });
    },
  });

  return (
    <DetailScreen title={isTable ? "Report table" : "Report player"}>
      <Body>
        <form.Field name="reason" validators={required("Choose a reason.")}>
          {(field) => (
            <OptionList
              {...fieldProps(field)}
              label={question}
              options={plainOptions(isTable ? TABLE_REASONS : PLAYER_REASONS)}
            />
          )}
        </form.Field>
        <form.Field name="details" validators={{ onChange: details }}>
          {(field) => (
            <TextField
              {...textProps(field)}
              label="Details (optional)"
              placeholder="When, and what exactly?"
              multiline
            />
          )}
        </form.Field>
        <Note
          icon={ShieldCheckIcon}
          text={`${whatIsShared(subject)} Nobody is told who reported.`}
        />
      </Body>
      <Footer
        label="Send report"
        needsServer
        busy={send.isBusy}
        onPress={form.handleSubmit}
      />
    </DetailScreen>
  );
}
