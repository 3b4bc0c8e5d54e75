import type { ReactNode } from "react";
import { View } from "react-native";

import { after, millis } from "@edgeball/rules/time";
import { scheduleProblem, type Schedule } from "@edgeball/rules/tournaments";

import type { DraftSchedule } from "../../lib/tournaments/draft";
import { clockTime, dayName } from "../../lib/words/time";
import { CalendarIcon, ClockIcon } from "../icons";
import { MomentPicker } from "../MomentPicker";
import { PickerBox } from "../PickerBox";
import { Section } from "../Section";

function MomentField({
  label,
  value,
  error,
  onChange,
}: {
  label: string;
  value: Date;
  error?: string;
  onChange(moment: Date): void;
}): ReactNode {
  return (
    <MomentPicker value={value} onChange={onChange}>
      {(pick) => (
        <Section label={label} error={error}>
          <View className="flex-row gap-2">
            <View className="flex-1">
              <PickerBox
                name={`${label} day`}
                icon={CalendarIcon}
                text={dayName(value)}
                invalid={Boolean(error)}
                onPress={() => pick("date")}
              />
            </View>
            <View className="min-w-2/5">
              <PickerBox
                name={`${label} time`}
                icon={ClockIcon}
                text={clockTime(value)}
                invalid={Boolean(error)}
                onPress={() => pick("time")}
              />
            </View>
          </View>
        </Section>
      )}
    </MomentPicker>
  );
}

export function ScheduleField({
  value,
  before,
  error,
  onChange,
}: {
  value: DraftSchedule;
  before?: Schedule;
  error?: string;
  onChange(schedule: DraftSchedule): void;
}): ReactNode {
  const atFault = error && scheduleProblem(value, new Date(), before)?.field;

  /** The deadline moves with the start, unless that would put it in the past. */
  function moveStart(startsAt: Date): void {
    const lead = millis(value.startsAt) - millis(value.entryDeadline);
    const moved = after(startsAt, -Math.max(0, lead));
    onChange({
      startsAt,
      entryDeadline: moved > new Date() ? moved : startsAt,
    });
  }

  return (
    <>
      <MomentField
        label="Start"
        value={value.startsAt}
        error={atFault === "startsAt" ? error : undefined}
        onChange={moveStart}
      />
      <MomentField
        label="Entry deadline"
        value={value.entryDeadline}
        error={atFault === "entryDeadline" ? error : undefined}
        onChange={(entryDeadline) => onChange({ ...value, entryDeadline })}
      />
    </>
  );
}
