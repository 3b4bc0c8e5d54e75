export const EVENT_KINDS = ["league", "tournament"] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const INVITE_CODE_LENGTH = 8;
/** Without 0 O Q, 1 I L, 2 Z, 5 S, 8 B, G (6) and U (V), which are misread. */
export const INVITE_ALPHABET = "ACDEFHJKMNPRTVWXY34679";
export const MAX_INVITED_AT_ONCE = 100;

/** The code in what a player typed or pasted, which may be a whole shared link. */
export function bareCode(typed: string): string {
  const text = typed.normalize("NFKC").toUpperCase();
  const inLink = /\/INVITE\/([\w-]+)/.exec(text)?.[1];
  return (inLink ?? text).replace(/[^\p{L}\p{N}]/gu, "");
}

/** Why no event can have this bare code, or null if one can. */
export function codeFault(code: string): string | null {
  if (code.length !== INVITE_CODE_LENGTH)
    return `A code has ${INVITE_CODE_LENGTH} letters and digits.`;
  const stray = [...code].find((sign) => !INVITE_ALPHABET.includes(sign));
  return stray ? `No code has “${stray}” in it. Check that character.` : null;
}

/** "K7MX-4TPA". */
export const codeText = (code: string): string =>
  `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
