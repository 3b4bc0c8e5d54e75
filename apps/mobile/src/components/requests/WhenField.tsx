import type { ReactNode } from "react";
import { View } from "react-native";
import dayjs from "dayjs";

import { MAX_DAYS_AHEAD, WINDOW_LENGTH } from "@edgeball/rules/requests";
import { after, DAY, MINUTE } from "@edgeball/rules/time";

import { useNow } from "../../lib/clock";
import { onDay, soonestStart, type When } from "../../lib/requests/when";
import {
  clockTime,
  daysFromToday,
  lengthInWords,
  shortDate,
} from "../../lib/words/time";
import { Choice } from "../Choice";
import { ClockIcon } from "../icons";
import { MomentPicker } from "../MomentPicker";
import { PickerBox } from "../PickerBox";
import { Section } from "../Section";
import { Stepper } from "../Stepper";

const LATER = 2;

export function WhenField({
  value,
  error,
  onChange,
}: {
  value: When;
  error?: string;
  onChange(when: When): void;
}): ReactNode {
  const now = useNow();
  const { startsAt, length } = value;
  const day = Math.min(LATER, daysFromToday(startsAt, now));
  const moveTo = (start: Date): void => onChange({ startsAt: start, length });

  function moveToDay(date: Date): void {
    const moved = onDay(date, startsAt);
    moveTo(moved > now ? moved : soonestStart(now));
  }

  return (
    <MomentPicker
      value={startsAt}
      lastDay={after(now, MAX_DAYS_AHEAD * DAY)}
      onChange={(start, part) => (part === "date" ? moveToDay : moveTo)(start)}
    >
      {(pick) => (
        <Section label="When" error={error}>
          <Choice
            options={[
              { value: 0, label: "Today" },
              { value: 1, label: "Tomorrow" },
              {
                value: LATER,
                label: day === LATER ? shortDate(startsAt) : "Pick a day",
              },
            ]}
            value={day}
            onChange={(days) =>
              days === LATER
                ? pick("date")
                : moveToDay(dayjs(now).add(days, "day").toDate())
            }
          />
          <View className="flex-row gap-2">
            <View className="grow">
              <PickerBox
                name="Start time"
                icon={ClockIcon}
                text={clockTime(startsAt)}
                invalid={Boolean(error)}
                onPress={() => pick("time")}
              />
            </View>
            <View className="shrink grow basis-40">
              <Stepper
                name="length"
                {...WINDOW_LENGTH}
                step={30 * MINUTE}
                value={length}
                text={lengthInWords(length)}
                onChange={(next) => onChange({ startsAt, length: next })}
              />
            </View>
          </View>
        </Section>
      )}
    </MomentPicker>
  );
}
