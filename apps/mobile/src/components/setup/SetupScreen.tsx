import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { ProfileForm } from "@edgeball/contract/me";

import { useAction, type Action } from "../../lib/action";
import { useSetMe, useSignOut } from "../../lib/auth/me";
import { BLANK_PROFILE, useProfileForm } from "../../lib/auth/profile-form";
import type { PickedPhoto } from "../../lib/photos";
import { useApi } from "../../lib/runtime/hooks";
import { useSystemBack } from "../../lib/system-back";
import { Body, Footer, Frame, OfflineStrip } from "../Screen";
import { Text } from "../Text";
import { DeleteNewAccount } from "./DeleteNewAccount";
import { PhotoField } from "./PhotoField";
import {
  ContactField,
  HomeField,
  LevelField,
  NameField,
} from "./ProfileFields";
import { StepBoxes } from "./StepBoxes";

const STEPS = [
  { name: "Name", headline: "What's your name?" },
  { name: "Home", headline: "Where do you play?" },
  { name: "Level", headline: "How well do you play?" },
];

export function SetupScreen(): ReactNode {
  const api = useApi();
  const signOut = useSignOut();
  const [step, setStep] = useState(0);
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const isLast = step === STEPS.length - 1;
  const stepBack = (): void => setStep(step - 1);
  useSystemBack(stepBack, step > 0);

  const form = useProfileForm(BLANK_PROFILE, (fields) =>
    isLast && fields ? save.run(fields) : setStep(step + 1),
  );
  const save: Action<ProfileForm> = useAction(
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
            <NameField form={form} onEnter={() => form.handleSubmit()} />
            <PhotoField photoUrl={photo?.uri ?? null} onChange={setPhoto} />
            <DeleteNewAccount />
          </>
        )}
        {step === 1 && <HomeField form={form} />}
        {isLast && (
          <>
            <LevelField
              form={form}
              hint="This sets your first rating. Your matches take it from there."
            />
            <ContactField form={form} />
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
            ? { label: "Back", onPress: stepBack }
            : { label: "Sign out", onPress: signOut }
        }
      />
    </Frame>
  );
}
