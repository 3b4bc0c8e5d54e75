import { Refusal } from "@edgeball/contract/errors";
import { DELETED_NAME } from "@edgeball/contract/me";
import type { Player } from "@edgeball/contract/profiles";

import type { AccountContext } from "../context";
import { hmac } from "../lib/hmac";
import {
  claimKey,
  selectAnswer,
  updateAnswer,
} from "../repositories/remembered-answers";
import { inTransaction } from "./transaction";

/** The request has not been checked yet, and can be nested deeper than the stack. */
function serialised(request: unknown): string {
  try {
    return JSON.stringify(request);
  } catch {
    throw new Refusal("BAD_REQUEST", "The request is nested too deeply.");
  }
}

function playersShownIn(value: unknown): string[] {
  if (typeof value !== "object" || value === null) return [];
  const { id, displayName } = value as Partial<Player>;
  const own = id && displayName && displayName !== DELETED_NAME ? [id] : [];
  return own.concat(Object.values(value).flatMap(playersShownIn));
}

/** Stores the answer with the write, so that a retry with the same key gets it again. */
export function writeOnce<Ctx extends AccountContext>(
  outer: Ctx,
  key: string,
  request: unknown,
  write: (ctx: Ctx) => Promise<unknown>,
): Promise<unknown> {
  const digest = (text: string): string =>
    hmac(outer.secret, text).toString("base64url");
  const slot = { authId: outer.account.authId, key: digest(key) };
  const fingerprint = digest(serialised(request));

  return inTransaction(outer, async (ctx) => {
    if (
      await claimKey(ctx.db, { ...slot, fingerprint, createdAt: ctx.now() })
    ) {
      const answer = await write(ctx);
      await updateAnswer(ctx.db, slot, answer, playersShownIn(answer));
      return answer;
    }
    const remembered = await selectAnswer(ctx.db, slot);
    if (remembered.fingerprint !== fingerprint) {
      throw new Refusal(
        "CONFLICT",
        "This Idempotency-Key was used for another request.",
      );
    }
    if (remembered.answer === null)
      throw new Refusal("CONFLICT", "That has been done already.");
    return remembered.answer;
  });
}
