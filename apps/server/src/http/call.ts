import type { IncomingMessage } from "node:http";

import type { Call } from "@edgeball/api/routers/gates";

/** Each trusted proxy vouches for one more hop from the right of X-Forwarded-For. */
function clientAddress(
  request: IncomingMessage,
  trustedProxies: number,
): string {
  const peer = request.socket.remoteAddress ?? "";
  const forwarded = trustedProxies > 0 && request.headers["x-forwarded-for"];
  if (!forwarded) return peer;
  return String(forwarded).split(",").slice(-trustedProxies)[0]?.trim() ?? peer;
}

export const callOf = (
  request: IncomingMessage,
  trustedProxies: number,
): Call => ({
  token: request.headers.authorization?.replace(/^bearer +/i, "") ?? "",
  clientAddress: clientAddress(request, trustedProxies),
  idempotencyKey: request.headers["idempotency-key"]?.toString(),
});
