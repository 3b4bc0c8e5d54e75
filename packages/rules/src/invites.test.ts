import fc from "fast-check";
import { expect, test } from "vitest";

import { bareCode, codeFault, codeText, INVITE_ALPHABET } from "./invites";

const codes = fc.string({
  unit: fc.constantFrom(...INVITE_ALPHABET),
  minLength: 8,
  maxLength: 8,
});

test("no two characters of a code look alike", () => {
  for (const twins of ["0OQD", "1IL", "2Z", "5S", "8B", "6G", "UV"])
    expect(
      [...twins].filter((sign) => INVITE_ALPHABET.includes(sign)).length,
    ).toBeLessThan(2);
});

test("a code is the same however it is typed or pasted", () => {
  const ways = [
    (code) => code.toLowerCase(),
    codeText,
    (code) => ` ${codeText(code).replace("-", " – ")}\n`,
    (code) => `\u200b${[...code].join("\u00a0")}.`,
    (code) => `https://edgeball.example/open/invite/${code}?from=chat`,
    (code) => `Join “Loopers” on Edgeball: edgeball://invite/${code}. See you!`,
    (code) =>
      code.replace(/./g, (sign) =>
        String.fromCharCode(sign.charCodeAt(0) + 0xfee0),
      ),
  ];
  fc.assert(
    fc.property(codes, fc.constantFrom(...ways), (code, typed) => {
      expect(bareCode(typed(code))).toBe(code);
      expect(codeFault(code)).toBeNull();
    }),
  );
});

test("a code that cannot be one is told why", () => {
  expect(codeFault("K7MX4TP")).toBe("A code has 8 letters and digits.");
  expect(codeFault("K7MX4TP0")).toMatch(/“0”/);
});
