import { toSearchKey } from "../../lib/search-key";

const MAX_KEY_LENGTH = 100;

export const spellOutUmlauts = (name: string): string =>
  name.replace(/[äöü]/gi, "$&e");

/** "karl marx allee" gives "marx allee" and "allee". */
export const laterWords = (key: string): string[] =>
  [...key.matchAll(/ /g)].map(({ index }) => key.slice(index + 1));

/** "Wiener Straße", "Wienerstr." and the half-typed "wiener stras" have the same key. */
export const toLandmarkKey = (name: string): string =>
  toSearchKey(name)
    .replace(/stra(ss?e?)?\b|\bstre(et?)?\b/g, "str")
    .replace(/\brd\b/g, "road")
    .replaceAll(" ", "")
    .slice(0, MAX_KEY_LENGTH);

/** The words of an address, in which "10 A" is one and "Weg10" is two. */
export const addressWords = (text: string): string[] =>
  toSearchKey(text)
    .replace(/([a-z]{3})(\d)/g, "$1 $2")
    .replace(/\b(\d+) ([a-z])\b/g, "$1$2")
    .split(" ");
