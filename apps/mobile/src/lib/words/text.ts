/** Joins the facts that are known: "Outdoor · 3 tables". */
export const dotted = (
  ...facts: (string | number | false | null | undefined)[]
): string => facts.filter(Boolean).join(" · ");

export const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);
