import { fonts, palette, typeScale } from "@edgeball/ui";

// On a phone a line height must be a ratio: "26px" would be read as 26 times the size.
const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, [size, lineHeight]]) => [
    name,
    [`${size}px`, `${lineHeight / size}`],
  ]),
);

export default { theme: { colors: palette, fontFamily: fonts, fontSize } };
