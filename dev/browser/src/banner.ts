/** Stands in for what a phone's system shows over the app. */
export function showBanner(
  kind: "push" | "share" | "settings",
  text: string,
  onClick?: () => void,
): void {
  document.querySelector(".system-banner")?.remove();
  const banner = Object.assign(document.createElement("button"), {
    className: `system-banner ${kind}`,
    textContent: text,
  });
  banner.addEventListener("click", () => {
    banner.remove();
    onClick?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), 8000);
}
