/** Types digits across the score grid's cells, as the focus moves by itself. */
export async function typeDigits(page, digits) {
  for (const digit of digits) {
    // react-native-web selects a newly focused cell from a timer, which would swallow an earlier digit.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await page.keyboard.type(digit);
  }
}
