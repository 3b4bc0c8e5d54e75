// SQLSTATEs of a broken connection, a server that stops or starts and one that is full; then the network's codes.
const OUTAGE_CODE =
  /^(0800\d|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

// The driver gives its own errors no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|Client .* is not queryable|timeout exceeded when trying to connect|Cannot use a pool after)/;

/** Whether a query failed because the database could not be reached, and not through a fault of its own. */
export const isOutage = (error: unknown): boolean =>
  error instanceof Error &&
  (OUTAGE_CODE.test(String((error as NodeJS.ErrnoException).code)) ||
    DRIVER_MESSAGE.test(error.message) ||
    isOutage(error.cause));
