import type { Server } from "node:http";

const GRACE_MS = 15_000;

/** Lets the requests under way finish while `closing` waits, and ends each connection once it has none. */
export async function drain(
  http: Server,
  closing: Promise<void>,
): Promise<void> {
  http.prependListener("request", (_request, response) =>
    response.setHeader("connection", "close"),
  );
  const sweep = setInterval(() => http.closeIdleConnections(), 100);
  const deadline = setTimeout(() => http.closeAllConnections(), GRACE_MS);
  try {
    await closing;
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
