import escapeHtml from "escape-html";

import type { CodeSender } from "@edgeball/api/ports/code-sender";
import { htmlPage } from "@edgeball/server/pages/layout";

import type { DevRoutes } from "./dev-routes";

export interface Mailbox extends CodeSender {
  routes: DevRoutes;
  latestCode(email: string): string | undefined;
}

/** Stands in for SMTP: codes appear in the terminal and on a small page. */
export function createMailbox(print: (line: string) => void): Mailbox {
  const mails: { email: string; code: string }[] = [];

  function page(): string {
    const rows = mails
      .slice(0, 20)
      .map(
        ({ email, code }) => `<h2>${code}</h2><p>for ${escapeHtml(email)}</p>`,
      );
    return htmlPage(
      "Sign-in codes",
      `<meta http-equiv="refresh" content="3">${rows.join("") || "<p>Ask for a code in the app, and it appears here.</p>"}`,
    );
  }

  return {
    routes: { "/dev/mail": page },
    latestCode: (email) => mails.find((mail) => mail.email === email)?.code,
    async send(email, code) {
      mails.unshift({ email, code });
      print(`Sign-in code for ${email}: ${code}`);
    },
  };
}
