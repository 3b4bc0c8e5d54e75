import anyAscii from "any-ascii";

/** Lower-case ASCII words: "Łódź" and "lodz" have the same key. */
export const toSearchKey = (text: string): string =>
  anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, "")
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
