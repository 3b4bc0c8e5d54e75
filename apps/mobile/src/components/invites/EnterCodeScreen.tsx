import type { ReactNode } from "react";
import { useForm } from "@tanstack/react-form";
import { router } from "expo-router";

import { byCode } from "@edgeball/contract/invites";

import { useAction } from "../../lib/action";
import { showBeside, textProps } from "../../lib/forms";
import { useLeave } from "../../lib/leave-guard";
import { useRuntime } from "../../lib/runtime/hooks";
import { QrCodeIcon } from "../icons";
import { Note } from "../Note";
import { Body, DetailScreen, Footer } from "../Screen";
import { TextField } from "../TextField";

export function EnterCodeScreen(): ReactNode {
  const { api, queryClient } = useRuntime();
  const { preview } = api.invites;
  const leave = useLeave();
  const form = useForm({
    defaultValues: { code: "" },
    validators: { onSubmit: byCode },
    onSubmit: ({ value }): void => lookUp.run(byCode.parse(value)),
  });
  const lookUp = useAction(preview.call, {
    retry: form.handleSubmit,
    onRefused: showBeside(form, "code"),
    onDone(event, input) {
      queryClient.setQueryData(preview.queryKey({ input }), event);
      leave(() => router.replace(`/invite/${input.code}`));
    },
  });

  return (
    <DetailScreen title="Enter code">
      <Body>
        <form.Field name="code">
          {(field) => (
            <TextField
              {...textProps(field)}
              label="Invite code"
              hint="The 8 characters of a league or a tournament. A pasted link works too."
              placeholder="K7MX-4TPA"
              autoFocus
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.Field>
        <Note
          icon={QrCodeIcon}
          text="For a QR code, use your phone's camera."
        />
      </Body>
      <Footer
        label="Continue"
        needsServer
        busy={lookUp.isBusy}
        onPress={form.handleSubmit}
      />
    </DetailScreen>
  );
}
