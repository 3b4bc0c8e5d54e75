export const APP_SCHEME = "edgeball";

/** The screens that a shared link can open. */
export const SHAREABLE = ["request", "invite"] as const;
export type Shareable = (typeof SHAREABLE)[number];

export const sharedLink = (
  serverUrl: string,
  screen: Shareable,
  key: string,
): string => `${serverUrl}/open/${screen}/${key}`;
