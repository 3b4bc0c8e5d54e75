import type { ReactNode } from "react";

import { profileForm } from "@edgeball/contract/me";
import type { ContactPref, Level } from "@edgeball/rules/players";

import type { ProfileFormApi } from "../../lib/auth/profile-form";
import { fieldProps, textProps } from "../../lib/forms";
import type { Option } from "../Choice";
import { OptionList } from "../OptionList";
import { TextField } from "../TextField";
import { HomeSearch } from "./HomeSearch";

const LEVEL_OPTIONS: Option<Level>[] = [
  { value: "beginner", label: "Beginner", detail: "I can keep a rally going." },
  {
    value: "intermediate",
    label: "Intermediate",
    detail: "I play often, and use spin.",
  },
  {
    value: "advanced",
    label: "Advanced",
    detail: "I train, or play for a club.",
  },
];

const CONTACT_OPTIONS: Option<ContactPref>[] = [
  {
    value: "chat_only",
    label: "Any player",
    detail: "Through Edgeball's chat only.",
  },
  {
    value: "friends_only",
    label: "Friends only",
    detail: "Only friends can start a chat or see your requests.",
  },
];

interface Props {
  form: ProfileFormApi;
}

export function NameField({
  form,
  onEnter,
}: Props & { onEnter?(): void }): ReactNode {
  return (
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
          enterKeyHint={onEnter ? "next" : "done"}
          onSubmitEditing={onEnter}
        />
      )}
    </form.Field>
  );
}

export function HomeField({ form }: Props): ReactNode {
  return (
    <form.Field
      name="home"
      validators={{
        onSubmit: ({ value }) => (value ? undefined : "Choose your home area."),
      }}
    >
      {(field) => <HomeSearch {...fieldProps(field)} />}
    </form.Field>
  );
}

export function LevelField({
  form,
  hint,
}: Props & { hint: string }): ReactNode {
  return (
    <form.Field name="level">
      {(field) => (
        <OptionList
          {...fieldProps(field)}
          label="Level"
          hint={hint}
          options={LEVEL_OPTIONS}
        />
      )}
    </form.Field>
  );
}

export function ContactField({ form }: Props): ReactNode {
  return (
    <form.Field name="contactPref">
      {(field) => (
        <OptionList
          {...fieldProps(field)}
          label="Who can message you"
          options={CONTACT_OPTIONS}
        />
      )}
    </form.Field>
  );
}
