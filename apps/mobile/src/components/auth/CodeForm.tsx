import type { ReactNode } from "react";
import { View } from "react-native";
import { useForm } from "@tanstack/react-form";

import { codeForm } from "@edgeball/contract/auth";

import { useAction } from "../../lib/action";
import { useSignIn } from "../../lib/auth/me";
import { showBeside, textProps } from "../../lib/forms";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { Button, LinkButton } from "../Button";
import { TextField } from "../TextField";

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactNode {
  const { auth } = useApi();
  const { toast } = useOverlays();
  const form = useForm({
    defaultValues: { code: "" },
    validators: { onSubmit: codeForm },
    onSubmit: ({ value }): void => verify.run({ email, ...value }),
  });
  const verify = useAction(auth.verifyCode.call, {
    onDone: useSignIn(),
    onRefused: showBeside(form, "code"),
    retry: form.handleSubmit,
  });
  const resend = useAction(auth.sendCode.call, {
    onDone() {
      form.reset();
      toast({ text: "A new code is on its way." });
    },
  });

  return (
    <View className="gap-4">
      <form.Field name="code">
        {(field) => (
          <TextField
            {...textProps(field)}
            label="Code"
            placeholder="123 456"
            hint="It works once, within ten minutes."
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onChangeText={(code) => {
              field.handleChange(code);
              if (codeForm.safeParse({ code }).success)
                void form.handleSubmit();
            }}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <Button
        label="Sign in"
        size="footer"
        needsServer
        busy={verify.isBusy}
        onPress={form.handleSubmit}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <LinkButton
          label="Send a new code"
          onPress={() => resend.run({ email })}
        />
        <LinkButton label="Use another e-mail" onPress={onChangeEmail} />
      </View>
    </View>
  );
}
