import { useEffect, useState } from "react";

import { SECOND } from "@edgeball/rules/time";

/** The time, fresh enough for what is shown in minutes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 30 * SECOND);
    return () => clearInterval(timer);
  }, []);
  return now;
}
