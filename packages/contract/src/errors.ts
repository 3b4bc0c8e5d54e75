import { z } from "zod";

export const ERROR_STATUS = {
  BAD_REQUEST: 400,
  CODE_WRONG: 400,
  CODE_EXPIRED: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  PROFILE_REQUIRED: 403,
  SUSPENDED: 403,
  UNAVAILABLE: 403,
  FRIENDS_ONLY: 403,
  OUT_OF_RANGE: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  TAKEN: 409,
  FULL: 409,
  LIMIT_REACHED: 409,
  POSSIBLE_DUPLICATE: 409,
  PAYLOAD_TOO_LARGE: 413,
  TOO_MANY_TRIES: 429,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_SERVER_ERROR: 500,
  MAIL_FAILED: 502,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** The server's "no", with a message that is fit to show. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The token is no good any more, so the app goes back to sign-in. */
export const endsSession = (code: ErrorCode): boolean =>
  code === "UNAUTHORIZED" || code === "SUSPENDED";

/** Makes a schema that has no message of its own name the field at fault. */
export function nameFieldsInErrors(): void {
  z.config({
    customError: ({ path, input }) => {
      if (!path?.length) return "The request must be a JSON object.";
      return `"${path.join(".")}" is ${input === undefined ? "missing" : "not valid"}.`;
    },
  });
}
