import type {
  DeviceToken,
  PushPayload,
} from "@edgeball/contract/notifications";

export interface PushSender {
  send(profileId: string, payload: PushPayload): Promise<void>;
}

/** A vendor is given the way to look up a player's devices. */
export type PushVendor = (
  devicesOf: (profileId: string) => Promise<DeviceToken[]>,
) => PushSender;
