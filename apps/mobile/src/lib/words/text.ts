/** Joins the facts that are known: "Outdoor · 3 tables". */
export const dotted = (
  ...facts: (string | number | false | null | undefined)[]
): string => facts.filter(Boolean).join(" · ");

export const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

const NO_BREAK = "\u00a0";
const NUMBER_AND_UNIT =
  /(\d) (?=(?:k?m|h|min|hours?|minutes?|days?|tables?|requests?|players?|match(?:es)?|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\b)/g;

/** So that no line starts with the unit of "0.5 km", a separating dot or the dash of a range. */
export const keptTogether = (text: string): string =>
  text
    .replace(NUMBER_AND_UNIT, `$1${NO_BREAK}`)
    .replace(/ (?=[·–])/g, NO_BREAK)
    .replace("© ", `©${NO_BREAK}`);
