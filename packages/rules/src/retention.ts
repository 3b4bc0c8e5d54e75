import { DAY } from "./time";

/** How long the server keeps what is only needed for a while. The privacy notice quotes these. */
export const KEPT_FOR = {
  unusedSession: 90 * DAY,
  /** Until then a late try reads "expired", and not "wrong". */
  expiredCode: DAY,
  rememberedAnswer: DAY,
  notification: 90 * DAY,
};
