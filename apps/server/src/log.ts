import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from "pino";

import { loggable } from "@edgeball/api/lib/loggable";

export const createLog = (
  level: LevelWithSilent = "info",
  destination?: DestinationStream,
): Logger => pino({ level, serializers: { err: loggable } }, destination);
