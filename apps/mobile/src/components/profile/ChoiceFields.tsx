import type { ReactNode } from "react";

import type { ContactPref, Level } from "@edgeball/rules/players";

import type { Option } from "../Choice";
import { OptionList } from "../OptionList";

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

interface FieldProps<Value> {
  value: Value;
  hint?: string;
  onChange(value: Value): void;
}

export function LevelField(props: FieldProps<Level>): ReactNode {
  return <OptionList label="Level" options={LEVEL_OPTIONS} {...props} />;
}

export function ContactField(props: FieldProps<ContactPref>): ReactNode {
  return (
    <OptionList
      label="Who can message you"
      options={CONTACT_OPTIONS}
      {...props}
    />
  );
}
