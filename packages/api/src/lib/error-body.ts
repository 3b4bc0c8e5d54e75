import type { Logger } from "pino";

import { Refusal, type ErrorBody } from "@edgeball/contract/errors";

import { isOutage } from "./outage";

const FOREIGN_KEY_VIOLATION = "23503";

const lostToDeletion = (error: unknown): boolean =>
  error instanceof Error &&
  (("code" in error && error.code === FOREIGN_KEY_VIOLATION) ||
    lostToDeletion(error.cause));

/** A refusal speaks for itself. Anything else is logged, and tells the caller nothing. */
export function toErrorBody(err: unknown, log: Logger): ErrorBody {
  if (err instanceof Refusal) return { code: err.code, message: err.message };
  if (isOutage(err)) {
    log.warn({ err }, "database unavailable");
    return {
      code: "SERVICE_UNAVAILABLE",
      message: "Edgeball is unavailable for a moment. Please try again.",
    };
  }
  if (lostToDeletion(err)) {
    log.warn({ err }, "row deleted during the call");
    return {
      code: "CONFLICT",
      message: "This concerns someone or something that has been deleted.",
    };
  }
  log.error({ err }, "unexpected failure");
  return {
    code: "INTERNAL_SERVER_ERROR",
    message: "Something went wrong on our side. Please try again.",
  };
}
