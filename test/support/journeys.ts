import { tap } from "./browser-test";

/** From the sign-in screen through the three steps of setup. */
export async function signUp(page, world, { name, search, home, photo }) {
  const email = `${name.split(" ")[0].toLowerCase()}@example.com`;
  await page.getByLabel("E-mail").fill(email);
  await tap(page, "Send code");
  await page.getByLabel("Code", { exact: true }).waitFor();
  await page
    .getByLabel("Code", { exact: true })
    .fill(world.mailbox.latestCode(email));

  await page.getByLabel("Display name").fill(name);
  if (photo) await choosePhoto(page, "Add a photo", photo);
  if (photo) await page.getByRole("button", { name: "Remove photo" }).waitFor();
  await tap(page, "Continue");
  await page.getByLabel("Neighbourhood or town").fill(search);
  await tap(page, home);
  await tap(page, "Continue");
  await tap(page, "Start playing");
}

export async function choosePhoto(page, buttonName, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, buttonName),
  ]);
  await chooser.setFiles({ name: "photo.png", mimeType: "image/png", buffer });
}

export async function say(page, words) {
  await page.getByRole("textbox", { name: "Message" }).fill(words);
  await tap(page, "Send");
}
