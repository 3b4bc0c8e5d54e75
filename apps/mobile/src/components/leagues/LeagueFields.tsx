import type { ReactNode } from "react";
import { Field, type AnyFormApi } from "@tanstack/react-form";

import { textProps } from "../../lib/forms";
import { TextField } from "../TextField";

/** The fields of `leagueForm`. */
export function LeagueFields({ form }: { form: AnyFormApi }): ReactNode {
  return (
    <>
      <Field form={form} name="name">
        {(field) => (
          <TextField
            {...textProps(field)}
            label="League name"
            placeholder="Tuesday Loopers"
            autoCapitalize="words"
          />
        )}
      </Field>
      <Field form={form} name="description">
        {(field) => (
          <TextField
            {...textProps(field)}
            label="Description (optional)"
            placeholder="When and where you play"
            multiline
          />
        )}
      </Field>
    </>
  );
}
