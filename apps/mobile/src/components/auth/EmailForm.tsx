import type { ReactNode } from "react";
import { View } from "react-native";
import { useForm } from "@tanstack/react-form";

import { emailForm } from "@edgeball/contract/auth";

import { useAction } from "../../lib/action";
import { showBeside, textProps } from "../../lib/forms";
import { useApi } from "../../lib/runtime/hooks";
import { Button } from "../Button";
import { TextField } from "../TextField";

export function EmailForm({
  email,
  onSent,
}: {
  email: string;
  onSent(email: string): void;
}): ReactNode {
  const form = useForm({
    defaultValues: { email },
    validators: { onSubmit: emailForm },
    onSubmit: ({ value }): void => send.run(emailForm.parse(value)),
  });
  const send = useAction(useApi().auth.sendCode.call, {
    onDone: (_, sent) => onSent(sent.email),
    onRefused: showBeside(form, "email"),
    retry: form.handleSubmit,
  });

  return (
    <View className="gap-4">
      <form.Field name="email">
        {(field) => (
          <TextField
            {...textProps(field)}
            label="E-mail"
            placeholder="you@example.com"
            hint="We send a six-digit code. Other players never see your address."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <Button
        label="Send code"
        size="footer"
        needsServer
        busy={send.isBusy}
        onPress={form.handleSubmit}
      />
    </View>
  );
}
