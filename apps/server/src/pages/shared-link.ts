import {
  APP_SCHEME,
  SHAREABLE,
  type Shareable,
} from "@edgeball/contract/links";

import { htmlPage } from "./layout";

const SHARED_PATH = new RegExp(
  `^/open/(${SHAREABLE.join("|")})/([\\w-]{1,40})$`,
);

const TITLES: Record<Shareable, string> = {
  request: "Up for table tennis?",
  invite: "You're invited to play",
};

/** It never reads the database, so it is the same for a real, a private and a made-up id. */
export function sharedLinkPage(path: string): string | undefined {
  const [, screen, key] = SHARED_PATH.exec(path) ?? [];
  if (!screen) return undefined;
  return htmlPage(
    TITLES[screen as Shareable],
    `<p>Someone shared this with you on Edgeball. The details are in the app.</p>
    <a class="button" href="${APP_SCHEME}://${screen}/${key}">Open in Edgeball</a>
    <p>Nothing happens? Install Edgeball on your phone, then open this link again.</p>`,
  );
}
