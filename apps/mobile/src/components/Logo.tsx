import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { palette } from "@edgeball/ui";

/** A ball that clips the corner of the table. */
export function Logo(): ReactNode {
  return (
    <Svg width={64} height={64} viewBox="0 0 64 64" fill="none">
      <Path
        d="M8 8c12-4 24 0 32 8"
        stroke={palette.accent}
        strokeWidth={2.5}
        strokeDasharray="3 6"
      />
      <Path d="M4 38h38v20" stroke={palette.ink} strokeWidth={6} />
      <Circle cx={51} cy={25} r={11} fill={palette.accent} />
    </Svg>
  );
}
