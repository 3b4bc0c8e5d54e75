import { implement } from "@orpc/server";

import { contract } from "@edgeball/contract";
import { Refusal } from "@edgeball/contract/errors";
import { DONE } from "@edgeball/contract/fields";

import type { Context } from "../context";
import { authenticate, viewerOf } from "../services/auth/sessions";
import { writeOnce } from "../services/idempotency";

/** What the transport knows of one call. */
export interface Call {
  token: string;
  clientAddress: string;
  idempotencyKey?: string;
}

export const anyone = implement(contract).$context<Context & { call: Call }>();

export const account = anyone.use(
  async ({ context, procedure, path, next }, input) => {
    const { token, idempotencyKey } = context.call;
    const signedIn = { account: await authenticate(context, token) };
    if (!idempotencyKey || procedure["~orpc"].route.method !== "POST")
      return next({ context: signedIn });

    const answer = await writeOnce(
      { ...context, ...signedIn },
      idempotencyKey,
      [path, input],
      async (ctx) => (await next({ context: ctx })).output,
    );
    return { output: answer, context: signedIn };
  },
);

/** For routes whose access is "player" or "moderator". */
export const player = account.use(({ context, procedure, next }) => {
  const viewer = viewerOf(context.account);
  if (
    procedure["~orpc"].meta.access === "moderator" &&
    viewer.role !== "moderator"
  ) {
    throw new Refusal("FORBIDDEN", "Only moderators can do this.");
  }
  return next({ context: { viewer } });
});

/** The answer of a write that has no resource to return. */
export const done = (work: Promise<void>): Promise<typeof DONE> =>
  work.then(() => DONE);
