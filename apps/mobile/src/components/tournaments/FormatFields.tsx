import type { ReactNode } from "react";

import {
  FEWEST_TO_START,
  FIELD_SIZE,
  FORMAT_NAMES,
  type Format,
} from "@edgeball/rules/tournaments";

import { Choice } from "../Choice";
import { Section } from "../Section";
import { Stepper } from "../Stepper";

export const VISIBILITY_OPTIONS = [
  { value: "public", label: "Public", detail: "Listed nearby" },
  { value: "private", label: "Private", detail: "Invitation or code" },
] as const;

export const FORMAT_OPTIONS = [
  { value: "knockout", label: FORMAT_NAMES.knockout, detail: "Winners go on" },
  {
    value: "round_robin",
    label: FORMAT_NAMES.round_robin,
    detail: "All play all",
  },
] as const;

const USUAL_SIZES = [4, 8, 16, 32, 64].map((value) => ({
  value,
  label: String(value),
}));

export function FieldSizeField({
  format,
  value,
  onChange,
}: {
  format: Format;
  value: number;
  onChange(size: number): void;
}): ReactNode {
  const matches = format === "knockout" ? value - 1 : (value * (value - 1)) / 2;
  return (
    <Section
      label="Maximum players"
      hint={`Up to ${matches} matches. It can start with ${FEWEST_TO_START[format]} players.`}
    >
      <Choice options={USUAL_SIZES} value={value} onChange={onChange} />
      <Stepper
        name="maximum players"
        {...FIELD_SIZE}
        value={value}
        text={`${value} players`}
        onChange={onChange}
      />
    </Section>
  );
}
