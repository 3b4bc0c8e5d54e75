import { createHmac } from "node:crypto";

export const hmac = (secret: string, text: string): Buffer =>
  createHmac("sha256", secret).update(text).digest();
