const names = new Intl.DisplayNames("en", { type: "region" });

// Intl is slow, and the gazetteer asks once for each place.
const known: Record<string, string> = {};

export const countryName = (countryCode: string): string =>
  (known[countryCode] ??= names.of(countryCode) ?? countryCode);
