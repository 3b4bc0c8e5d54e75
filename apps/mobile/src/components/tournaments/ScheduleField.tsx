import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { after, millis } from "@edgeball/rules/time";
import { scheduleProblem, type Schedule } from "@edgeball/rules/tournaments";

import { onDay } from "../../lib/requests/when";
import { useDevice } from "../../lib/runtime/hooks";
import type { DraftSchedule } from "../../lib/tournaments/draft";
import { clockTime, dayName } from "../../lib/words/time";
import { CalendarIcon, ClockIcon } from "../icons";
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
  const { DatePicker } = useDevice();
  const [picking, setPicking] = useState<"date" | "time">();
  const picker = { value, onClose: () => setPicking(undefined) };
  return (
    <Section label={label} error={error}>
      <View className="flex-row gap-2">
        <View className="flex-3">
          <PickerBox
            name={`${label} day`}
            icon={CalendarIcon}
            text={dayName(value)}
            invalid={Boolean(error)}
            onPress={() => setPicking("date")}
          />
        </View>
        <View className="flex-2">
          <PickerBox
            name={`${label} time`}
            icon={ClockIcon}
            text={clockTime(value)}
            invalid={Boolean(error)}
            onPress={() => setPicking("time")}
          />
        </View>
      </View>
      {picking === "date" && (
        <DatePicker
          {...picker}
          mode="date"
          minimumDate={new Date()}
          onPick={(day) => onChange(onDay(day, value))}
        />
      )}
      {picking === "time" && (
        <DatePicker
          {...picker}
          mode="time"
          onPick={(time) => onChange(onDay(value, time))}
        />
      )}
    </Section>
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
  // The deadline moves with the start.
  const lead = millis(value.startsAt) - millis(value.entryDeadline);
  return (
    <>
      <MomentField
        label="Start"
        value={value.startsAt}
        error={atFault === "startsAt" ? error : undefined}
        onChange={(startsAt) =>
          onChange({
            startsAt,
            entryDeadline: after(startsAt, -Math.max(0, lead)),
          })
        }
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
