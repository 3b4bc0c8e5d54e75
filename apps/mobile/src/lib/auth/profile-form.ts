import { useState } from "react";
import { useForm, type AnyFormApi } from "@tanstack/react-form";

import type { Me, ProfileForm } from "@edgeball/contract/me";
import type { Place } from "@edgeball/contract/places";

export type Home = Pick<Place, "id" | "neighbourhood" | "city">;

interface ProfileDraft extends Omit<ProfileForm, "homePlaceId"> {
  home: Home | null;
}

export const BLANK_PROFILE: ProfileDraft = {
  displayName: "",
  home: null,
  level: "intermediate",
  contactPref: "chat_only",
};

export const profileDraftOf = (me: Me): ProfileDraft => ({
  displayName: me.displayName,
  home: { id: me.homePlaceId, neighbourhood: me.neighbourhood, city: me.city },
  level: me.level,
  contactPref: me.contactPref,
});

/** Only the fields that are shown are checked, so `onSubmit` gets null while there is no home. */
export function useProfileForm(
  draft: ProfileDraft,
  onSubmit: (fields: ProfileForm | null) => void,
  onInvalid?: (submit: { formApi: AnyFormApi }) => void,
) {
  const [defaultValues] = useState(draft);
  return useForm({
    defaultValues,
    onSubmit: ({ value: { home, ...fields } }) =>
      onSubmit(home && { ...fields, homePlaceId: home.id }),
    onSubmitInvalid: onInvalid,
  });
}

export type ProfileFormApi = ReturnType<typeof useProfileForm>;
