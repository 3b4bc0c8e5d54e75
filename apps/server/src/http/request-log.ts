import type { IncomingMessage, ServerResponse } from "node:http";

import type { Logger } from "pino";

import { contract } from "@edgeball/contract";
import { ABOUT_TOPICS } from "@edgeball/contract/about";
import { SHAREABLE } from "@edgeball/contract/links";

type Routes = Record<string, { "~orpc": { route: { path?: string } } }>;

const OUR_WORDS = new Set([
  ...["api", "openapi.json", "about", "open"],
  ...ABOUT_TOPICS,
  ...SHAREABLE,
  ...Object.values<Routes>(contract)
    .flatMap((routes) => Object.values(routes))
    .flatMap((procedure) => procedure["~orpc"].route.path?.split("/") ?? []),
]);

const DEEPEST_PATH = 8;

/** Only words of our own routes are kept, since a path can hold an id, an invite code or anything typed. */
const masked = (path: string): string =>
  path
    .split("/", DEEPEST_PATH)
    .map((word) => (OUR_WORDS.has(word) ? word : "*"))
    .join("/");

/** One line when the request ends, with nothing from its query, headers or body. */
export function logRequest(
  log: Logger,
  { method }: IncomingMessage,
  response: ServerResponse,
  path: string,
): void {
  const start = performance.now();
  response.on("close", () => {
    // No status means that the client left before the answer.
    const status = response.headersSent ? response.statusCode : undefined;
    if (path === "/api/health" && status === 200) return;
    const ms = Math.round(performance.now() - start);
    log.info({ method, path: masked(path), status, ms }, "request");
  });
}
