import type {
  DeviceToken,
  PushPayload,
} from "@edgeball/contract/notifications";
import type { NotificationKind } from "@edgeball/rules/notifications";

import type { AccountContext, Context, PlayerContext } from "../../context";
import { upsertDevice } from "../../repositories/devices";
import { selectListeners } from "../../repositories/notifications";
import { afterCommit } from "../transaction";

export const registerDevice = (
  ctx: PlayerContext & AccountContext,
  device: DeviceToken,
): Promise<void> =>
  upsertDevice(ctx.db, {
    ...device,
    profileId: ctx.viewer.id,
    sessionId: ctx.account.sessionId,
  });

/** Push is one more channel: when it is missing or fails, nothing else changes. */
export function pushTo(
  ctx: Context,
  profileIds: string[],
  payload: PushPayload,
): void {
  const { push, log } = ctx;
  if (!push) return;

  // In turn, so that a whole city's pushes do not crowd out other work.
  const sendAll = async (): Promise<void> => {
    for (const profileId of profileIds) {
      await push
        .send(profileId, payload)
        .catch((err: unknown) => log.warn({ err }, "push failed"));
    }
  };
  afterCommit(ctx, () => void sendAll());
}

/** Leaves out those who have switched this kind off. */
export async function pushToListeners(
  ctx: Context,
  profileIds: string[],
  kind: NotificationKind,
  payload: PushPayload,
): Promise<void> {
  if (ctx.push)
    pushTo(ctx, await selectListeners(ctx.db, profileIds, kind), payload);
}
