import type { IncomingMessage, ServerResponse } from "node:http";

import { SmartCoercionPlugin } from "@orpc/json-schema";
import { OpenAPIHandler } from "@orpc/openapi/node";
import { ORPCError } from "@orpc/server";
import { BodyLimitPlugin } from "@orpc/server/node";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import type { Logger } from "pino";

import { router, type Context } from "@edgeball/api";
import { ERROR_STATUS } from "@edgeball/contract/errors";
import { MAX_JSON_BYTES, MAX_PHOTO_BYTES } from "@edgeball/contract/fields";

import { callOf } from "./call";
import { explain } from "./explain";
import { createReadHandler } from "./reads";

const PREFIX = "/api";

const isPhotoUpload = (request: IncomingMessage, path: string): boolean =>
  /\/photos?$/.test(path) &&
  /^multipart\//i.test(request.headers["content-type"] ?? "");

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
          const { code, message } = explain(error, path, log);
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

  const read = createReadHandler(context);

  return async (request, response, path) => {
    if (!path.startsWith(`${PREFIX}/`)) return false;
    const call = callOf(request, trustedProxies);
    const address = {
      path: path.slice(PREFIX.length) as `/${string}`,
      query: request.url?.slice(path.length) ?? "",
    };
    if (request.method === "GET" && (await read(response, address, call)))
      return true;

    const handler = isPhotoUpload(request, path) ? photo : json;
    const { matched } = await handler.handle(request, response, {
      prefix: PREFIX,
      context: { ...context, call },
    });
    return matched;
  };
}
