import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { StyleSheet } from "react-native";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native-css/components/Text";
import { TextInput } from "react-native-css/components/TextInput";
import { registerCSS } from "react-native-css/jest";

import { fonts, palette, typeScale } from "@edgeball/ui";

// A style can be right in the browser and wrong on a phone. This checks the phone's value of every class in use.

const css = execFileSync(
  process.execPath,
  [join(__dirname, "../support/compile-stylesheet.js")],
  { encoding: "utf8" },
);

// Tailwind also makes classes of plain words in the source, such as "table". These are the real ones.
const ONE_WORD_CLASSES = ["absolute", "border", "grow", "shrink", "underline"];
const classes = [...css.matchAll(/^\.((?:\\.|[\w-])+) \{/gm)]
  .map(([, selector]) => selector.replaceAll("\\", ""))
  .filter(
    (name) =>
      (name.includes("-") || ONE_WORD_CLASSES.includes(name)) &&
      !name.startsWith("active:"),
  );

function styleOf(className, Component = Text) {
  render(<Component testID="styled" className={className} />);
  return (
    StyleSheet.flatten(
      screen.getByTestId("styled", { includeHiddenElements: true }).props.style,
    ) ?? {}
  );
}

const valuesOf = (className) => [...new Set(Object.values(styleOf(className)))];

function matching(pattern) {
  const matches = classes.map((name) => pattern.exec(name)).filter(Boolean);
  expect(matches).not.toHaveLength(0);
  return matches;
}

beforeEach(() => void registerCSS(css));

test("no class is dropped", () => {
  expect(classes.length).toBeGreaterThan(100);
  expect(classes.filter((name) => valuesOf(name).length === 0)).toEqual([]);
});

test("spacing and sizes are in fours", () => {
  for (const [name, minus, steps] of matching(
    /^(-?)(?:[pm][xytrbl]?|gap(?:-[xy])?|size|(?:min-|max-)?[wh]|top|right|bottom|left)-([\d.]+)$/,
  )) {
    expect([name, valuesOf(name)]).toEqual([
      name,
      [Number(`${minus}${steps * 4}`)],
    ]);
  }
});

test("type has the scale's size and line height, in the bundled font", () => {
  for (const [name, size] of matching(
    new RegExp(`^text-(${Object.keys(typeScale).join("|")})$`),
  )) {
    const { fontSize, lineHeight } = styleOf(name);
    expect([name, fontSize, Math.round(lineHeight)]).toEqual([
      name,
      ...typeScale[size],
    ]);
  }
  for (const [name, font] of matching(/^font-(.+)$/))
    expect(styleOf(name)).toEqual({ fontFamily: fonts[font] });
});

test("colours are the tokens", () => {
  for (const [name, color] of matching(
    new RegExp(`^(?:bg|text|border)-(${Object.keys(palette).join("|")})$`),
  )) {
    expect([name, valuesOf(name)]).toEqual([name, [palette[color]]]);
  }
});

test("a text input takes its classes", () => {
  expect(styleOf("font-plex text-[16px] text-ink", TextInput)).toEqual({
    fontFamily: fonts.plex,
    fontSize: 16,
    color: palette.ink,
  });
});
