@import "tailwindcss/theme.css" layer(theme);
@import "tailwindcss/utilities.css" source(none);
@import "nativewind/theme";

@config "../tailwind.config.ts";
@source "./**/*.tsx";

/* A rem is 14 on a phone, so spacing is in px. */
@theme inline {
  --spacing: 4px;
}
