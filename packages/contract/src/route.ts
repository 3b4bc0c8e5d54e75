import { oc, type HTTPMethod, type HTTPPath } from "@orpc/contract";

/** Who may call: anyone, anyone signed in, anyone with a profile, or moderators. */
export type Access = "public" | "account" | "player" | "moderator";

export const route = (
  access: Access,
  method: HTTPMethod,
  path: HTTPPath,
  summary: string,
) =>
  oc.$meta<{ access: Access }>({ access }).route({
    method,
    path,
    summary,
    spec: (operation) =>
      access === "public" ? { ...operation, security: [] } : operation,
  });
