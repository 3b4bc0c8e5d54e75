export const TABLE_KINDS = ["indoor", "outdoor"] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

export const TABLE_STATUSES = ["pending", "approved", "hidden"] as const;
