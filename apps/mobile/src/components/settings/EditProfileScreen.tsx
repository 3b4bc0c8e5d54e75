import { useState, type ReactNode } from "react";
import { useStore } from "@tanstack/react-form";

import type { Me, ProfileForm } from "@edgeball/contract/me";

import { useAction, type Action } from "../../lib/action";
import { useMe, useSetMe } from "../../lib/auth/me";
import { profileDraftOf, useProfileForm } from "../../lib/auth/profile-form";
import { useComplaint } from "../../lib/form-complaint";
import { useLeaveGuard } from "../../lib/leave-guard";
import type { PickedPhoto } from "../../lib/photos";
import { useRuntime } from "../../lib/runtime/hooks";
import { Body, DetailScreen, Footer } from "../Screen";
import { PhotoField } from "../setup/PhotoField";
import {
  ContactField,
  HomeField,
  LevelField,
  NameField,
} from "../setup/ProfileFields";

export function EditProfileScreen(): ReactNode {
  const { api, overlays, queryClient } = useRuntime();
  const me = useMe();
  const setMe = useSetMe();
  // Undefined leaves the photo as it is, and null removes it.
  const [photo, setPhoto] = useState<PickedPhoto | null>();

  const form = useProfileForm(
    profileDraftOf(me),
    (fields) => fields && save.run(fields),
    useComplaint(),
  );
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const leave = useLeaveGuard(isEdited || photo !== undefined);

  async function write(fields: ProfileForm): Promise<Me> {
    if (photo) await api.me.setPhoto.call({ file: photo.file });
    if (photo === null) await api.me.removePhoto.call();
    return api.me.update.call(fields);
  }
  const save: Action<ProfileForm> = useAction(write, {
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
        <NameField form={form} />
        <HomeField form={form} />
        <LevelField
          form={form}
          hint={`Your rating stays ${me.rating}. Only matches change it.`}
        />
        <ContactField form={form} />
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
