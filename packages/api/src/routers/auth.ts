import { sendCode, verifyCode } from "../services/auth/codes";
import {
  offeredProviders,
  signInWithApple,
  signInWithGoogle,
} from "../services/auth/identity";
import { signOut } from "../services/auth/sessions";
import { account, anyone, done } from "./gates";

export const authRoutes = {
  providers: anyone.auth.providers.handler(({ context }) => ({
    providers: offeredProviders(context),
  })),
  apple: anyone.auth.apple.handler(({ context, input }) =>
    signInWithApple(context, input),
  ),
  google: anyone.auth.google.handler(({ context, input }) =>
    signInWithGoogle(context, input),
  ),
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
