export const LEVELS = ["beginner", "intermediate", "advanced"] as const;
export type Level = (typeof LEVELS)[number];

export const CONTACT_PREFS = ["chat_only", "friends_only"] as const;
export type ContactPref = (typeof CONTACT_PREFS)[number];

export const ROLES = ["player", "moderator"] as const;
export const PLATFORMS = ["ios", "android"] as const;
export const REPORT_TARGETS = ["location", "profile"] as const;

export const NAME_LENGTH = { min: 2, max: 30 };
export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5 };
