import type { IncomingMessage, RequestListener } from "node:http";

import cors from "cors";

/** By path under /dev/. A string is answered as a page, and anything else as JSON. */
export type DevRoutes = Record<string, (query: URLSearchParams) => unknown>;

// The browser entry runs on a port of its own. Phones need no CORS.
const allowBrowserEntry = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  maxAge: 3600,
});

// The API is open to phones on the network. Codes and test logins are not.
const isFromThisComputer = ({ socket }: IncomingMessage): boolean =>
  socket.remoteAddress === socket.localAddress;

export function withDevRoutes(
  listener: RequestListener,
  routes: DevRoutes,
): RequestListener {
  return (request, response) =>
    allowBrowserEntry(request, response, async () => {
      const [path = "", query] = (request.url ?? "").split("?");
      const route =
        path.startsWith("/dev/") && isFromThisComputer(request) && routes[path];
      if (!route) return listener(request, response);

      try {
        const answer = await route(new URLSearchParams(query));
        if (typeof answer === "string")
          response
            .setHeader("content-type", "text/html; charset=utf-8")
            .end(answer);
        else
          response
            .setHeader("content-type", "application/json")
            .end(JSON.stringify(answer));
      } catch (error) {
        response
          .writeHead(500, { "content-type": "text/plain" })
          .end(String(error));
      }
    });
}
