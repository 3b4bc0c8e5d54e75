import { Refusal } from "@edgeball/contract/errors";

import type { AccountContext } from "../context";
import { hmac } from "../lib/hmac";
import {
  claimKey,
  selectAnswer,
  updateAnswer,
} from "../repositories/remembered-answers";
import { inTransaction } from "./transaction";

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
  const fingerprint = digest(JSON.stringify(request));

  return inTransaction(outer, async (ctx) => {
    if (
      await claimKey(ctx.db, { ...slot, fingerprint, createdAt: ctx.now() })
    ) {
      const answer = await write(ctx);
      await updateAnswer(ctx.db, slot, answer);
      return answer;
    }
    const remembered = await selectAnswer(ctx.db, slot);
    if (remembered.fingerprint !== fingerprint) {
      throw new Refusal(
        "CONFLICT",
        "This Idempotency-Key was used for another request.",
      );
    }
    return remembered.answer;
  });
}
