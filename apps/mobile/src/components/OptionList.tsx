import type { ReactNode } from "react";
import { View } from "react-native";

import { CheckRow } from "./CheckRow";
import type { Option } from "./Choice";
import { Section, type SectionProps } from "./Section";

interface Props<Value> extends SectionProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export const plainOptions = (labels: string[]): Option<string>[] =>
  labels.map((label) => ({ value: label, label }));

/** One of several, each on a row of its own. */
export function OptionList<Value>({
  options,
  value,
  onChange,
  ...section
}: Props<Value>): ReactNode {
  return (
    <Section {...section}>
      <View role="radiogroup" aria-label={section.label} className="gap-2">
        {options.map((option) => (
          <CheckRow
            key={option.label}
            role="radio"
            title={option.label}
            subtitle={option.detail}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Section>
  );
}
