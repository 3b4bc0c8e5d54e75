import { ORPCError, ValidationError } from "@orpc/server";
import type { Logger } from "pino";

import { toErrorBody } from "@edgeball/api/lib/error-body";
import type { ErrorBody } from "@edgeball/contract/errors";

/** What the caller of a route is told about its failure. */
export function explain(
  error: unknown,
  route: readonly string[],
  log: Logger,
): ErrorBody {
  const isBadInput = error instanceof ORPCError && error.code === "BAD_REQUEST";
  const issue =
    isBadInput &&
    error.cause instanceof ValidationError &&
    error.cause.issues[0];
  return issue
    ? { code: "BAD_REQUEST", message: issue.message }
    : toErrorBody(error, log.child({ route: route.join(".") }));
}
