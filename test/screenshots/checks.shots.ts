import { expect, test } from "@playwright/test";

import { findCutText } from "../support/in-page/cut-text";
import { applyFontScale } from "../support/in-page/font-scale";

test("the check finds each way in which larger text is cut, and no other", async ({
  page,
}) => {
  await page.setContent(`<body style="margin:0; font:16px/20px monospace; white-space:nowrap">
    <p style="height:20px; overflow:hidden">Clipped</p>
    <p style="width:80px; border:1px solid">Spilled</p>
    <p style="margin-left:300px">Outside</p>
    <p style="width:80px; white-space:normal; overflow-wrap:anywhere">Broken</p>
    <p style="width:70px; overflow:hidden; text-overflow:ellipsis">Crushed</p>
    <p style="width:120px; overflow:hidden; text-overflow:ellipsis">Shortened</p>
    <p style="width:80px; overflow:auto">Scrolls</p>`);
  expect(await page.evaluate(findCutText)).toEqual([]);

  await page.evaluateHandle(applyFontScale, 2);

  expect(await page.evaluate(findCutText)).toEqual([
    '"Clipped" is cut off',
    '"Spilled" spills out of its box',
    '"Outside" leaves the screen',
    '"Broken" breaks inside "Broken"',
    '"Crushed" is shortened to nothing',
  ]);
});
