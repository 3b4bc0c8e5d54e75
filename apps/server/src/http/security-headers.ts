import type { IncomingMessage, ServerResponse } from "node:http";

import helmet from "helmet";

/** The few of helmet's dozen that matter for data. A route may set its own caching. */
export function secureData(response: ServerResponse): void {
  response
    .setHeader("cache-control", "no-store")
    .setHeader(
      "content-security-policy",
      "default-src 'none';frame-ancestors 'none'",
    )
    .setHeader("strict-transport-security", "max-age=31536000")
    .setHeader("x-content-type-options", "nosniff");
}

const pageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      baseUri: "'none'",
      formAction: "'none'",
      frameAncestors: "'none'",
      imgSrc: "data:",
      styleSrc: "'unsafe-inline'",
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: "deny" },
});

export const securePage = (
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> =>
  new Promise((resolve, reject) =>
    pageHeaders(request, response, (error) =>
      error ? reject(error) : resolve(),
    ),
  );
