import { createLog } from "@edgeball/server/log";

/** A server's `log` whose lines, parsed, collect in `logged`. */
export function recordedLog(level) {
  const logged = [];
  const write = (line) => logged.push(JSON.parse(line));
  return { log: createLog(level, { write }), logged };
}
