import { useRef, type ReactNode } from "react";
import dayjs from "dayjs";

import { PickerSheet } from "@edgeball/mobile/src/components/PickerSheet";
import type { DatePickerProps } from "@edgeball/mobile/src/device/device";
import { fonts, palette } from "@edgeball/ui";

const FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

const STYLE = {
  height: 54,
  padding: "0 16px",
  border: `1px solid ${palette.outline}`,
  background: palette.page,
  color: palette.ink,
  font: `18px ${fonts.plex}`,
};

export function HtmlDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onPick,
  onClose,
}: DatePickerProps): ReactNode {
  const parts = useRef({
    date: dayjs(value).format(FORMATS.date),
    time: dayjs(value).format(FORMATS.time),
  });
  const format = (date?: Date): string | undefined =>
    date && dayjs(date).format(FORMATS[mode]);

  return (
    <PickerSheet
      mode={mode}
      onClose={onClose}
      onDone={() =>
        onPick(dayjs(`${parts.current.date}T${parts.current.time}`).toDate())
      }
    >
      <input
        type={mode}
        aria-label={mode === "date" ? "Day" : "Time"}
        defaultValue={format(value)}
        min={format(minimumDate)}
        max={format(maximumDate)}
        style={STYLE}
        onChange={({ target }) =>
          (parts.current[mode] = target.value || parts.current[mode])
        }
      />
    </PickerSheet>
  );
}
