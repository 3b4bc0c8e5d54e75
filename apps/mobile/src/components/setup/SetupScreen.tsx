import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useForm } from "@tanstack/react-form";

import { profileForm, type ProfileForm } from "@edgeball/contract/me";
import type { Place } from "@edgeball/contract/places";

import { useAction } from "../../lib/action";
import { useSetMe, useSignOut } from "../../lib/auth/me";
import { fieldProps, required, textProps } from "../../lib/forms";
import type { PickedPhoto } from "../../lib/photos";
import { useApi } from "../../lib/runtime/hooks";
import { ContactField, LevelField } from "../profile/ChoiceFields";
import { HomeField } from "../profile/HomeField";
import { PhotoField } from "../profile/PhotoField";
import { Body, Footer, Frame, OfflineStrip } from "../Screen";
import { Text } from "../Text";
import { TextField } from "../TextField";
import { DeleteNewAccount } from "./DeleteNewAccount";
import { StepBoxes } from "./StepBoxes";

const STEPS = [
  { name: "Name", headline: "What's your name?" },
  { name: "Home", headline: "Where do you play?" },
  { name: "Level", headline: "How well do you play?" },
];

interface Draft extends Omit<ProfileForm, "homePlaceId"> {
  home: Place | null;
}

const BLANK: Draft = {
  displayName: "",
  home: null,
  level: "intermediate",
  contactPref: "chat_only",
};

export function SetupScreen(): ReactNode {
  const api = useApi();
  const signOut = useSignOut();
  const [step, setStep] = useState(0);
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const isLast = step === STEPS.length - 1;

  // Only the fields of the step that is shown are checked.
  const form = useForm({
    defaultValues: BLANK,
    onSubmit({ value: { home, ...fields } }): void {
      if (isLast && home) save.run({ ...fields, homePlaceId: home.id });
      else setStep(step + 1);
    },
  });
  const save = useAction(
    async (fields: ProfileForm, options) => {
      const me = await api.me.create.call(fields, options);
      return photo ? api.me.setPhoto.call({ file: photo.file }) : me;
    },
    { refresh: ["me"], onDone: useSetMe(), retry: form.handleSubmit },
  );

  return (
    <Frame>
      <OfflineStrip />
      <Body>
        <View className="gap-4 pt-4">
          <Text size="title" medium role="heading">
            {STEPS[step]?.headline}
          </Text>
          <StepBoxes names={STEPS.map(({ name }) => name)} current={step} />
        </View>
        {step === 0 && (
          <>
            <PhotoField photoUrl={photo?.uri ?? null} onChange={setPhoto} />
            <form.Field
              name="displayName"
              validators={{ onSubmit: profileForm.shape.displayName }}
            >
              {(field) => (
                <TextField
                  {...textProps(field)}
                  label="Display name"
                  hint="Shown on your requests and in the rankings."
                  autoComplete="name"
                  autoCapitalize="words"
                  enterKeyHint="next"
                  onSubmitEditing={() => form.handleSubmit()}
                />
              )}
            </form.Field>
            <DeleteNewAccount />
          </>
        )}
        {step === 1 && (
          <form.Field
            name="home"
            validators={required("Choose your home area.")}
          >
            {(field) => <HomeField {...fieldProps(field)} />}
          </form.Field>
        )}
        {isLast && (
          <>
            <form.Field name="level">
              {(field) => (
                <LevelField
                  value={field.state.value}
                  hint="This sets your first rating. Your matches take it from there."
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
            <form.Field name="contactPref">
              {(field) => (
                <ContactField
                  value={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          </>
        )}
      </Body>
      <Footer
        label={isLast ? "Start playing" : "Continue"}
        needsServer={isLast}
        busy={save.isBusy}
        onPress={form.handleSubmit}
        secondary={
          step > 0
            ? { label: "Back", onPress: () => setStep(step - 1) }
            : { label: "Sign out", onPress: signOut }
        }
      />
    </Frame>
  );
}
