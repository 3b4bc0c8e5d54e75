import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";

import { PickerSheet } from "../components/PickerSheet";
import type { DatePickerProps } from "./device";

export function IosDatePicker({
  value,
  onPick,
  onClose,
  ...picker
}: DatePickerProps): ReactNode {
  const [date, setDate] = useState(value);
  return (
    <PickerSheet
      mode={picker.mode}
      onDone={() => onPick(date)}
      onClose={onClose}
    >
      <DateTimePicker
        {...picker}
        value={date}
        display="spinner"
        themeVariant="dark"
        minuteInterval={5}
        style={{ alignSelf: "center" }}
        onValueChange={(_, picked) => setDate(picked)}
      />
    </PickerSheet>
  );
}

export function AndroidDatePicker({
  onPick,
  onClose,
  ...picker
}: DatePickerProps): ReactNode {
  // Opened once: as a component, the dialog would reset on every render.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: true,
      onDismiss: onClose,
      onValueChange(_, picked) {
        onPick(picked);
        onClose();
      },
    }),
  );
  useEffect(() => open(), []);
  return null;
}
