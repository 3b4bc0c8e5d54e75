import escapeHtml from "escape-html";

const STYLE = `
  body { margin: 0; background: #121110; color: #f5f3f0; font: 16px/1.5 "IBM Plex Sans", system-ui, sans-serif }
  main { max-width: 560px; margin: 0 auto; padding: 64px 20px }
  h1, h2 { font-weight: 500; line-height: 1.2 }
  h2 { margin: 32px 0 0; font-size: 20px }
  p, li { color: #a6a29d }
  .lead { color: #f5f3f0; font-size: 18px }
  nav { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 40px; padding-top: 16px; border-top: 1px solid #2c2926 }
  nav a { padding: 10px 0 }
  a { color: #ff7a1f }
  .button { display: block; margin: 24px 0; padding: 15px; background: #ff7a1f; color: #121110; font-weight: 500; text-align: center; text-decoration: none }`;

const MARK = `<svg width="64" height="64" viewBox="0 0 64 64" role="img" aria-label="Edgeball">
  <path d="M4 38h38v20" fill="none" stroke="#f5f3f0" stroke-width="6"/><circle cx="51" cy="25" r="11" fill="#ff7a1f"/></svg>`;

export const htmlPage = (
  title: string,
  bodyHtml: string,
): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Edgeball</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>${MARK}<h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</html>`;
