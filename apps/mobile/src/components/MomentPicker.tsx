import { useState, type ReactNode } from "react";

import type { DatePickerProps } from "../device/device";
import { useNow } from "../lib/clock";
import { onDay } from "../lib/requests/when";
import { useDevice } from "../lib/runtime/hooks";

type Part = DatePickerProps["mode"];

interface Props {
  value: Date;
  lastDay?: Date;
  onChange(moment: Date, part: Part): void;
  /** The controls that open the pickers. */
  children(pick: (part: Part) => void): ReactNode;
}

/** Changes the day or the time of a coming moment, with the device's pickers. */
export function MomentPicker({
  value,
  lastDay,
  onChange,
  children,
}: Props): ReactNode {
  const { DatePicker } = useDevice();
  const now = useNow();
  const [part, setPart] = useState<Part>();
  const picker = { value, onClose: () => setPart(undefined) };
  return (
    <>
      {children(setPart)}
      {part === "date" && (
        <DatePicker
          {...picker}
          mode="date"
          minimumDate={now}
          maximumDate={lastDay}
          onPick={(day) => onChange(onDay(day, value), part)}
        />
      )}
      {part === "time" && (
        <DatePicker
          {...picker}
          mode="time"
          onPick={(time) => onChange(onDay(value, time), part)}
        />
      )}
    </>
  );
}
