import type { ReactNode } from "react";

import { tableTexts } from "@edgeball/contract/table-forms";
import { TABLE_COUNT, type TableKind } from "@edgeball/rules/tables";

import { textProps } from "../../lib/forms";
import type { TableFormApi } from "../../lib/tables/form";
import { FACT_LABELS } from "../../lib/tables/words";
import { Choice, type Option } from "../Choice";
import { Section } from "../Section";
import { Stepper } from "../Stepper";
import { TextField } from "../TextField";

const KINDS: Option<TableKind>[] = [
  { value: "outdoor", label: "Outdoor" },
  { value: "indoor", label: "Indoor" },
];

const YES_OR_NO: Option<boolean | null>[] = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
  { value: null, label: "Not sure" },
];

const OPTIONAL_TEXTS = [
  ["surface", "Concrete, metal, wood"],
  ["openingHours", "Daily 8:00–22:00"],
  ["accessNote", "Free? Behind the playground?"],
] as const;

export function FactFields({ form }: { form: TableFormApi }): ReactNode {
  return (
    <>
      <form.Field name="name" validators={{ onChange: tableTexts.name }}>
        {(field) => (
          <TextField
            {...textProps(field)}
            label={FACT_LABELS.name}
            placeholder="What players call this place"
          />
        )}
      </form.Field>
      <form.Field name="kind">
        {(field) => (
          <Section label={FACT_LABELS.kind}>
            <Choice
              options={KINDS}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Section>
        )}
      </form.Field>
      <form.Field name="tableCount">
        {(field) => (
          <Section label={FACT_LABELS.tableCount}>
            <Stepper
              {...TABLE_COUNT}
              name="number of tables"
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Section>
        )}
      </form.Field>
      {(["covered", "lit"] as const).map((name) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <Section label={FACT_LABELS[name]}>
              <Choice
                options={YES_OR_NO}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </Section>
          )}
        </form.Field>
      ))}
      {OPTIONAL_TEXTS.map(([name, placeholder]) => (
        <form.Field
          key={name}
          name={name}
          validators={{ onChange: tableTexts[name] }}
        >
          {(field) => (
            <TextField
              {...textProps(field)}
              label={`${FACT_LABELS[name]} (optional)`}
              placeholder={placeholder}
              multiline={name !== "surface"}
            />
          )}
        </form.Field>
      ))}
    </>
  );
}
