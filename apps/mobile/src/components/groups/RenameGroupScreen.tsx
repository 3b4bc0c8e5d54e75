import type { ReactNode } from "react";
import { useForm, useStore } from "@tanstack/react-form";

import { groupForm, type Chat } from "@edgeball/contract/chats";

import { useAction } from "../../lib/action";
import { useChat } from "../../lib/chat/hooks";
import { textProps } from "../../lib/forms";
import { useLeaveGuard } from "../../lib/leave-guard";
import { useApi } from "../../lib/runtime/hooks";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { TextField } from "../TextField";

function NameForm({ chat: { id, name } }: { chat: Chat }): ReactNode {
  const form = useForm({
    defaultValues: { name },
    onSubmit: ({ value }): void => rename.run({ id, ...value }),
  });
  const leave = useLeaveGuard(
    useStore(form.store, ({ values }) => values.name !== name),
  );
  const rename = useAction(useApi().chats.rename.call, {
    refresh: ["chats"],
    retry: form.handleSubmit,
    onDone: () => leave(),
  });
  return (
    <>
      <Body>
        <form.Field name="name" validators={{ onSubmit: groupForm.shape.name }}>
          {(field) => (
            <TextField
              {...textProps(field)}
              label="Group name"
              hint="Everyone in the group sees the new name."
              autoFocus
            />
          )}
        </form.Field>
      </Body>
      <Footer
        label="Save"
        needsServer
        busy={rename.isBusy}
        onPress={form.handleSubmit}
      />
    </>
  );
}

export function RenameGroupScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Rename group">
      <Loaded query={useChat(id)} skeleton={{ shape: "form", count: 1 }}>
        {(chat) => <NameForm chat={chat} />}
      </Loaded>
    </DetailScreen>
  );
}
