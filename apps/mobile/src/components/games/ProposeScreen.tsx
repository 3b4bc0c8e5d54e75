import { useState, type ReactNode } from "react";
import { useForm } from "@tanstack/react-form";

import type { Chat } from "@edgeball/contract/chats";
import type { Slot } from "@edgeball/contract/requests";
import { lengthOf, millis } from "@edgeball/rules/time";

import { useAction } from "../../lib/action";
import { useChat } from "../../lib/chat/hooks";
import { fieldProps, required } from "../../lib/forms";
import { useLeave } from "../../lib/leave-guard";
import type { RequestDraft } from "../../lib/requests/draft";
import {
  suggestedStart,
  USUAL_LENGTH,
  validWindow,
  windowOf,
} from "../../lib/requests/when";
import { useRuntime } from "../../lib/runtime/hooks";
import { dayAndSpan } from "../../lib/words/time";
import { InfoIcon } from "../icons";
import { Note } from "../Note";
import { ClashNote } from "../requests/DraftNotes";
import { WhenField } from "../requests/WhenField";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { TableField } from "../tables/TableField";

function ProposalForm({
  chat,
  replacesId,
}: {
  chat: Chat;
  replacesId?: string;
}): ReactNode {
  const { live } = useRuntime();
  const leave = useLeave();
  const replaced = chat.games.find(({ id }) => id === replacesId);
  const [defaultValues] = useState((): Pick<RequestDraft, "table" | "when"> => {
    const model = replaced ?? chat.games[0];
    const isAhead = replaced && millis(replaced.startsAt) > Date.now();
    return {
      table: model?.location ?? null,
      when: {
        startsAt: isAhead
          ? new Date(replaced.startsAt)
          : suggestedStart(new Date()),
        length: model ? lengthOf(model) : USUAL_LENGTH,
      },
    };
  });

  const form = useForm({
    defaultValues,
    onSubmit({ value: { table, when } }): void {
      if (table) propose.run({ locationId: table.id, ...windowOf(when) });
    },
  });
  const propose = useAction(
    (slot: Slot, { context }) =>
      live.emit("match:propose", {
        ...slot,
        chatId: chat.id,
        replacesId,
        clientId: context.idempotencyKey,
      }),
    { refresh: ["chats"], retry: form.handleSubmit, onDone: () => leave() },
  );

  return (
    <>
      <Body>
        {replaced && (
          <Note
            icon={InfoIcon}
            text={`${dayAndSpan(replaced)} stands until ${chat.name} accepts.`}
          />
        )}
        <form.Field name="table" validators={required("Choose a table.")}>
          {(field) => <TableField {...fieldProps(field)} />}
        </form.Field>
        <form.Field name="when" validators={validWindow()}>
          {(field) => (
            <>
              <WhenField {...fieldProps(field)} />
              <ClashNote when={field.state.value} exceptId={replacesId} />
            </>
          )}
        </form.Field>
      </Body>
      <Footer
        label="Send proposal"
        needsServer
        busy={propose.isBusy}
        onPress={form.handleSubmit}
      />
    </>
  );
}

export function ProposeScreen({
  id,
  replaces,
}: {
  id: string;
  replaces?: string;
}): ReactNode {
  return (
    <DetailScreen title={replaces ? "New time" : "Propose a game"}>
      <Loaded query={useChat(id)} skeleton={{ shape: "form", count: 2 }}>
        {(chat) => <ProposalForm chat={chat} replacesId={replaces} />}
      </Loaded>
    </DetailScreen>
  );
}
