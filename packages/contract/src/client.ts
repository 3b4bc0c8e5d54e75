import { createORPCClient, ORPCError } from "@orpc/client";
import type { ContractRouterClient } from "@orpc/contract";
import { OpenAPILink } from "@orpc/openapi-client/fetch";

import { MINUTE, SECOND } from "@edgeball/rules/time";

import { contract, type Contract } from ".";
import { errorSchema, Refusal } from "./errors";

export interface CallContext {
  idempotencyKey?: string;
}

/** A call rejects with a `Refusal` when the server answered, and with any other error when it did not. */
export type Api = ContractRouterClient<Contract, CallContext>;

const patienceFor = (input: unknown): number =>
  typeof input === "object" && input !== null && "file" in input
    ? 2 * MINUTE
    : 20 * SECOND;

export function createApiClient(
  serverUrl: string,
  currentToken: () => string | null,
): Api {
  const link = new OpenAPILink<CallContext>(contract, {
    url: `${serverUrl}/api`,
    headers({ context }) {
      const token = currentToken();
      return {
        authorization: token ? `Bearer ${token}` : undefined,
        "idempotency-key": context.idempotencyKey,
      };
    },
    fetch: (request, init, _options, _path, input) =>
      fetch(request, {
        ...init,
        signal: AbortSignal.timeout(patienceFor(input)),
      }),
    customErrorResponseBodyDecoder(body, { status }) {
      const { data } = errorSchema.safeParse(body);
      return (
        data &&
        new ORPCError(data.code, {
          status,
          cause: new Refusal(data.code, data.message),
        })
      );
    },
    interceptors: [
      ({ next }) =>
        next().catch((error: unknown) => {
          throw error instanceof ORPCError && error.cause instanceof Refusal
            ? error.cause
            : error;
        }),
    ],
  });
  return createORPCClient(link);
}
