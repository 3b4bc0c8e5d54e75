import type { ServerResponse } from "node:http";

import { ERROR_STATUS, type ErrorBody } from "@edgeball/contract/errors";

export function sendJson(
  response: ServerResponse,
  status: number,
  body: unknown,
): void {
  // With `writeHead`, Node would send chunks instead of a length.
  response.statusCode = status;
  response
    .setHeader("content-type", "application/json")
    .end(JSON.stringify(body));
}

export const sendError = (response: ServerResponse, body: ErrorBody): void =>
  sendJson(response, ERROR_STATUS[body.code], body);
