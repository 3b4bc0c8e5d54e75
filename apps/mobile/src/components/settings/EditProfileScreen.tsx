import { useState, type ReactNode } from "react";
import { useForm, useStore } from "@tanstack/react-form";

import { profileForm, type Me, type ProfileForm } from "@edgeball/contract/me";
import type { Place } from "@edgeball/contract/places";

import { useAction } from "../../lib/action";
import { useMe, useSetMe } from "../../lib/auth/me";
import { textProps } from "../../lib/forms";
import { useLeaveGuard } from "../../lib/leave-guard";
import type { PickedPhoto } from "../../lib/photos";
import { useRuntime } from "../../lib/runtime/hooks";
import { ContactField, LevelField } from "../profile/ChoiceFields";
import { HomeField } from "../profile/HomeField";
import { PhotoField } from "../profile/PhotoField";
import { Body, DetailScreen, Footer } from "../Screen";
import { TextField } from "../TextField";

interface Draft extends Omit<ProfileForm, "homePlaceId"> {
  home: Pick<Place, "id" | "neighbourhood" | "city">;
}

const draftOf = (me: Me): Draft => ({
  displayName: me.displayName,
  home: { id: me.homePlaceId, neighbourhood: me.neighbourhood, city: me.city },
  level: me.level,
  contactPref: me.contactPref,
});

export function EditProfileScreen(): ReactNode {
  const { api, overlays, queryClient } = useRuntime();
  const me = useMe();
  const setMe = useSetMe();
  // Undefined leaves the photo as it is, and null removes it.
  const [photo, setPhoto] = useState<PickedPhoto | null>();

  const form = useForm({
    defaultValues: draftOf(me),
    onSubmit: ({ value: { home, ...fields } }): void =>
      save.run({ ...fields, homePlaceId: home.id }),
    // The name may have been scrolled out of sight.
    onSubmitInvalid: () =>
      overlays.toast({ text: "Check your display name.", tone: "problem" }),
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const leave = useLeaveGuard(isEdited || photo !== undefined);

  async function write(fields: ProfileForm): Promise<Me> {
    if (photo) await api.me.setPhoto.call({ file: photo.file });
    if (photo === null) await api.me.removePhoto.call();
    return api.me.update.call(fields);
  }
  const save = useAction(write, {
    retry: form.handleSubmit,
    onDone(saved) {
      setMe(saved);
      // The name and photo show in every list, and home decides what is near.
      void queryClient.invalidateQueries();
      overlays.toast({ text: "Your profile is saved." });
      leave();
    },
  });

  return (
    <DetailScreen title="Edit profile">
      <Body>
        <PhotoField
          photoUrl={photo === undefined ? me.photoUrl : (photo?.uri ?? null)}
          onChange={setPhoto}
        />
        <form.Field
          name="displayName"
          validators={{ onSubmit: profileForm.shape.displayName }}
        >
          {(field) => (
            <TextField
              {...textProps(field)}
              label="Display name"
              autoComplete="name"
              autoCapitalize="words"
            />
          )}
        </form.Field>
        <form.Field name="home">
          {(field) => (
            <HomeField
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="level">
          {(field) => (
            <LevelField
              value={field.state.value}
              hint={`Your rating stays ${me.rating}. Only matches change it.`}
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
      </Body>
      <Footer
        label="Save"
        needsServer
        busy={save.isBusy}
        onPress={form.handleSubmit}
      />
    </DetailScreen>
  );
}
