import type { ReactNode } from "react";

import { CATCHMENT_KM, type Visibility } from "@edgeball/rules/tournaments";

import { SwitchRow } from "../SwitchRow";

const WHO = `players within ${CATCHMENT_KM} km whose rating fits`;

export function RecruitSwitch({
  visibility,
  recruit,
  onChange,
}: {
  visibility: Visibility;
  recruit: boolean;
  onChange(recruit: boolean): void;
}): ReactNode {
  return (
    <SwitchRow
      title="Recruit players"
      subtitle={
        visibility === "private"
          ? `Invites ${WHO}. They can then see it.`
          : `Tells ${WHO}.`
      }
      value={recruit}
      onChange={onChange}
    />
  );
}
