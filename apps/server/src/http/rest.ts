import type { IncomingMessage, ServerResponse } from "node:http";

import { SmartCoercionPlugin } from "@orpc/json-schema";
import { OpenAPIHandler } from "@orpc/openapi/node";
import { ORPCError, ValidationError } from "@orpc/server";
import { BodyLimitPlugin } from "@orpc/server/node";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import type { Logger } from "pino";

import { router, type Context } from "@edgeball/api";
import { toErrorBody } from "@edgeball/api/lib/error-body";
import { ERROR_STATUS, type ErrorBody } from "@edgeball/contract/errors";
import { MAX_JSON_BYTES, MAX_PHOTO_BYTES } from "@edgeball/contract/fields";

import { callOf } from "./call";

const isPhotoUpload = (request: IncomingMessage, path: string): boolean =>
  /\/photos?$/.test(path) &&
  /^multipart\//i.test(request.headers["content-type"] ?? "");

function explain(error: unknown, log: Logger): ErrorBody {
  const isBadInput = error instanceof ORPCError && error.code === "BAD_REQUEST";
  const issue =
    isBadInput &&
    error.cause instanceof ValidationError &&
    error.cause.issues[0];
  return issue
    ? { code: "BAD_REQUEST", message: issue.message }
    : toErrorBody(error, log);
}

const handlerWithLimit = (maxBodySize: number, tooLarge: string, log: Logger) =>
  new OpenAPIHandler(router, {
    plugins: [
      new BodyLimitPlugin({ maxBodySize }),
      new SmartCoercionPlugin({
        schemaConverters: [new ZodToJsonSchemaConverter()],
      }),
    ],
    clientInterceptors: [
      ({ next, path }) =>
        next().catch((error: unknown) => {
          const { code, message } = explain(
            error,
            log.child({ route: path.join(".") }),
          );
          throw new ORPCError(code, {
            status: ERROR_STATUS[code],
            message,
            data: "explained",
          });
        }),
    ],
    // What is not explained yet went wrong while the body was read.
    customErrorResponseBodyEncoder({ code, message, data }) {
      if (data) return { code, message };
      return {
        code,
        message:
          code === "PAYLOAD_TOO_LARGE"
            ? tooLarge
            : "The request's body or query can't be read.",
      };
    },
  });

/** The handler resolves to false when no route matches. */
export function createRestHandler(
  context: Context,
  trustedProxies: number,
): (
  request: IncomingMessage,
  response: ServerResponse,
  path: string,
) => Promise<boolean> {
  const json = handlerWithLimit(
    MAX_JSON_BYTES,
    "A request can be up to 100 kB.",
    context.log,
  );
  const photo = handlerWithLimit(
    MAX_PHOTO_BYTES + MAX_JSON_BYTES,
    "A photo can be up to 10 MB.",
    context.log,
  );

  return async (request, response, path) => {
    const handler = isPhotoUpload(request, path) ? photo : json;
    const { matched } = await handler.handle(request, response, {
      prefix: "/api",
      context: { ...context, call: callOf(request, trustedProxies) },
    });
    return matched;
  };
}
