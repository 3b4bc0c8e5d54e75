import { implement, type Middleware } from "@orpc/server";

import { contract } from "@edgeball/contract";
import { Refusal } from "@edgeball/contract/errors";
import { DONE } from "@edgeball/contract/fields";
import type { Access } from "@edgeball/contract/route";

import type { Context } from "../context";
import {
  authenticate,
  viewerOf,
  type Session,
} from "../services/auth/sessions";
import { writeOnce } from "../services/idempotency";

/** What the transport knows of one call. */
export interface Call {
  token: string;
  clientAddress: string;
  idempotencyKey?: string;
}

type CallContext = Context & { call: Call };

export const anyone = implement(contract).$context<CallContext>();

type Gate<Admitted extends object> = Middleware<
  CallContext,
  Admitted,
  unknown,
  unknown,
  Record<never, never>,
  { access?: Access }
>;

/** Authenticates the call, adds what `admit` makes of its session, and honours an Idempotency-Key. */
const gate =
  <Admitted extends { account: Session }>(
    admit: (account: Session, access?: Access) => Admitted,
  ): Gate<Admitted> =>
  async ({ context, procedure, path, next }, input) => {
    const { token, idempotencyKey } = context.call;
    const { route, meta } = procedure["~orpc"];
    const admitted = admit(await authenticate(context, token), meta.access);
    if (!idempotencyKey || route.method !== "POST")
      return next({ context: admitted });

    const answer = await writeOnce(
      { ...context, ...admitted },
      idempotencyKey,
      [path, input],
      async (ctx) => (await next({ context: ctx })).output,
    );
    return { output: answer, context: admitted };
  };

export const account = anyone.use(gate((account) => ({ account })));

/** For routes whose access is "player" or "moderator". */
export const player = anyone.use(
  gate((account, access) => {
    const viewer = viewerOf(account);
    if (access === "moderator" && viewer.role !== "moderator")
      throw new Refusal("FORBIDDEN", "Only moderators can do this.");
    return { account, viewer };
  }),
);

/** The answer of a write that has no resource to return. */
export const done = (work: Promise<void>): Promise<typeof DONE> =>
  work.then(() => DONE);
