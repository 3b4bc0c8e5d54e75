interface LoggableError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  at?: string[];
  cause?: LoggableError;
}

/** Drops the message: a database's or mail server's can quote addresses, text and positions. */
export function loggable(error: unknown): LoggableError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as Partial<LoggableError>;
  return {
    type: error.constructor.name,
    code,
    constraint,
    at: error.stack
      ?.replace(error.message, "")
      .split(/\n\s+at /)
      .slice(1),
    cause: error.cause ? loggable(error.cause) : undefined,
  };
}
