import { sendCode, verifyCode } from "../services/auth/codes";
import { signOut } from "../services/auth/sessions";
import { account, anyone, done } from "./gates";

export const authRoutes = {
  sendCode: anyone.auth.sendCode.handler(({ context, input }) =>
    done(sendCode(context, input.email, context.call.clientAddress)),
  ),
  verifyCode: anyone.auth.verifyCode.handler(({ context, input }) =>
    verifyCode(context, input.email, input.code),
  ),
  signOut: account.auth.signOut.handler(({ context }) =>
    done(signOut(context)),
  ),
};
