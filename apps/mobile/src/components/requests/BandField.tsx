import type { ReactNode } from "react";
import { View } from "react-native";

import {
  HIGHEST_RATING_BOUND,
  LOWEST_RATING,
  rangeNear,
} from "@edgeball/rules/rating";

import { useMe } from "../../lib/auth/me";
import { boundsOf, type Band, type Bounds } from "../../lib/play/band";
import { rangeInWords } from "../../lib/words/players";
import { Choice } from "../Choice";
import { Section } from "../Section";
import { Stepper } from "../Stepper";

const STEP = 50;

const OPTIONS = [
  { value: "any", label: "Any" },
  { value: "near", label: "Near mine" },
  { value: "custom", label: "Custom" },
] as const;

function BoundSteppers({
  value: { minRating, maxRating },
  onChange,
}: {
  value: Bounds;
  onChange(bounds: Bounds): void;
}): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <Stepper
          name="lowest rating"
          value={minRating}
          min={LOWEST_RATING}
          max={maxRating}
          step={STEP}
          onChange={(lowest) => onChange({ minRating: lowest, maxRating })}
        />
      </View>
      <View className="flex-1">
        <Stepper
          name="highest rating"
          value={maxRating}
          min={minRating}
          max={HIGHEST_RATING_BOUND}
          step={STEP}
          onChange={(highest) => onChange({ minRating, maxRating: highest })}
        />
      </View>
    </View>
  );
}

export function BandField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: Band;
  onChange(band: Band): void;
}): ReactNode {
  const { rating } = useMe();
  const bounds = boundsOf(value, rating);
  return (
    <Section label={label} aside={bounds && rangeInWords(bounds)}>
      <Choice
        options={OPTIONS}
        value={typeof value === "string" ? value : "custom"}
        onChange={(choice) =>
          onChange(choice === "custom" ? (bounds ?? rangeNear(rating)) : choice)
        }
      />
      {typeof value === "object" && (
        <BoundSteppers value={value} onChange={onChange} />
      )}
    </Section>
  );
}
