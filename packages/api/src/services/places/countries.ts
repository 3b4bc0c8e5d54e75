const names = new Intl.DisplayNames("en", { type: "region" });

export const countryName = (countryCode: string): string =>
  names.of(countryCode) ?? countryCode;
