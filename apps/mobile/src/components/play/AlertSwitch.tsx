import type { ReactNode } from "react";

import { useMe } from "../../lib/auth/me";
import { usePlayAlert } from "../../lib/play/alert";
import { rangeInWords } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { SwitchRow } from "../SwitchRow";

export function AlertSwitch(): ReactNode {
  const me = useMe();
  const { alert, set } = usePlayAlert();
  const home = me.neighbourhood ?? me.city;
  const scope = alert
    ? dotted(
        `${alert.radiusKm} km around ${home}`,
        alert.types.join(", "),
        rangeInWords(alert),
      )
    : `Your Play filters, around ${home}`;
  return (
    <SwitchRow
      title="Tell me when someone posts"
      subtitle={`${scope}. At most three a day.`}
      value={alert !== null}
      onChange={set}
    />
  );
}
