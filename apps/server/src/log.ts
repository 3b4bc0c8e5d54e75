import {
  destination,
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from "pino";

import { loggable } from "@edgeball/api/lib/loggable";

/** Writes lines in batches, so that no request waits for its own. What is left is written at exit. */
export const batched = (dest: string | number = 1): DestinationStream =>
  destination({ dest, sync: false, minLength: 4096, periodicFlush: 250 });

export const createLog = (
  level: LevelWithSilent = "info",
  stream?: DestinationStream,
): Logger => pino({ level, serializers: { err: loggable } }, stream);
