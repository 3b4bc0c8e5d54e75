import { createTransport } from "nodemailer";

import type { CodeSender } from "@edgeball/api/ports/code-sender";

// A player is waiting, so a dead mail server must fail sooner than nodemailer's two minutes.
const PATIENCE_MS = 10_000;

export function smtpCodeSender(url: string, from: string): CodeSender {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send(email, code) {
      await transport.sendMail({
        from,
        to: { name: "", address: email },
        subject: `${code} is your Edgeball code`,
        text: `Your Edgeball sign-in code is ${code}.\n\nIt works once, within ten minutes.\nIf you didn't ask for it, you can ignore this e-mail.\n`,
      });
    },
  };
}
