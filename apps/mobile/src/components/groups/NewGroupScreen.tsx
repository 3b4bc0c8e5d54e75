import type { ReactNode } from "react";
import { View } from "react-native";
import { useForm, useStore } from "@tanstack/react-form";
import { router } from "expo-router";

import { groupForm, type GroupForm } from "@edgeball/contract/chats";

import { useAction } from "../../lib/action";
import { useComplaint } from "../../lib/form-complaint";
import { errorOf, textProps } from "../../lib/forms";
import { useLeaveGuard } from "../../lib/leave-guard";
import { useApi } from "../../lib/runtime/hooks";
import { FriendChecklist } from "../people/FriendChecklist";
import { DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { TextField } from "../TextField";

const BLANK: GroupForm = { name: "", memberIds: [] };

export function NewGroupScreen(): ReactNode {
  const form = useForm({
    defaultValues: BLANK,
    validators: { onSubmit: groupForm },
    onSubmit: ({ value }): void => create.run(value),
    onSubmitInvalid: useComplaint(),
  });
  const leave = useLeaveGuard(
    useStore(form.store, ({ values }) => values.name !== ""),
  );
  const create = useAction(useApi().chats.createGroup.call, {
    refresh: ["chats"],
    retry: form.handleSubmit,
    onDone: ({ id }) => leave(() => router.replace(`/chat/${id}`)),
  });

  return (
    <DetailScreen title="New group">
      <form.Field name="memberIds">
        {(members) => (
          <FriendChecklist
            value={members.state.value}
            onChange={members.handleChange}
            header={
              <View className="gap-5 pb-2">
                <form.Field name="name">
                  {(field) => (
                    <TextField
                      {...textProps(field)}
                      label="Group name"
                      placeholder="Sunday doubles"
                    />
                  )}
                </form.Field>
                <Section
                  label="Friends"
                  aside={`${members.state.value.length} chosen`}
                  error={errorOf(members)}
                />
              </View>
            }
          />
        )}
      </form.Field>
      <Footer
        label="Start group"
        needsServer
        busy={create.isBusy}
        onPress={form.handleSubmit}
      />
    </DetailScreen>
  );
}
