import type {
  IncomingMessage,
  RequestListener,
  ServerResponse,
} from "node:http";

import type { Context } from "@edgeball/api";
import { toErrorBody } from "@edgeball/api/lib/error-body";

import { aboutPage } from "../pages/about";
import { sharedLinkPage } from "../pages/shared-link";
import { sendError, sendJson } from "./json";
import { describeApi } from "./openapi";
import { logRequest } from "./request-log";
import { createRestHandler } from "./rest";
import { secureData, securePage } from "./security-headers";

export function createListener(
  context: Context,
  trustedProxies: number,
): RequestListener {
  const handleRest = createRestHandler(context, trustedProxies);
  const logsRequests = context.log.isLevelEnabled("info");
  let description: Promise<unknown> | undefined;

  async function respond(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const [path = ""] = (request.url ?? "").split("?", 1);
    if (logsRequests) logRequest(context.log, request, response, path);
    secureData(response);
    if (await handleRest(request, response, path)) return;
    if (path === "/api/openapi.json")
      return sendJson(
        response,
        200,
        await (description ??= describeApi(context.publicUrl)),
      );

    const page = sharedLinkPage(path) ?? aboutPage(context, path);
    if (!page)
      return sendError(response, {
        code: "NOT_FOUND",
        message: "There is nothing at this address.",
      });
    await securePage(request, response);
    response
      .writeHead(200, { "content-type": "text/html; charset=utf-8" })
      .end(page);
  }

  return (request, response) => {
    respond(request, response).catch((error: unknown) => {
      const body = toErrorBody(error, context.log);
      if (response.headersSent) response.destroy();
      else sendError(response, body);
    });
  };
}
