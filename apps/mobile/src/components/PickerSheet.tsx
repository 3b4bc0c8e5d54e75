import type { ReactNode } from "react";

import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface Props {
  mode: "date" | "time";
  onDone(): void;
  onClose(): void;
  children: ReactNode;
}

/** The frame for a date picker that has no dialog of its own. */
export function PickerSheet({
  mode,
  onDone,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <Sheet
      title={mode === "date" ? "Pick a day" : "Pick a time"}
      onClose={onClose}
      contentDrags={false}
    >
      {(closeThen) => (
        <>
          {children}
          <Button
            label="Done"
            size="footer"
            onPress={() => closeThen(onDone)}
          />
        </>
      )}
    </Sheet>
  );
}
