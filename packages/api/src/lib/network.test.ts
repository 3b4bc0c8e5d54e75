import { expect, test } from "vitest";

import { networkOf } from "./network";

test.each([
  ["2001:db8:0:1::1", "2001:0DB8:0000:0001:aaaa:bbbb:cccc:dddd"],
  ["192.0.2.7", "::ffff:192.0.2.7"],
])("%s and %s are one network", (a, b) =>
  expect(networkOf(a)).toBe(networkOf(b)),
);

test.each([
  ["2001:db8:0:1::1", "2001:db8:0:2::1"],
  ["::ffff:192.0.2.7", "::ffff:192.0.2.8"],
  ["unknown", "192.0.2.7"],
])("%s and %s are two networks", (a, b) =>
  expect(networkOf(a)).not.toBe(networkOf(b)),
);
