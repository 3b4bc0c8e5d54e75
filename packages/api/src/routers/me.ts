import { deleteAccount } from "../services/deletion/account";
import {
  changePhoto,
  changeProfile,
  readMe,
  setUpProfile,
} from "../services/profiles/me";
import { account, player } from "./gates";

export const meRoutes = {
  create: account.me.create.handler(({ context, input }) =>
    setUpProfile(context, input),
  ),
  get: player.me.get.handler(({ context }) => readMe(context)),
  update: player.me.update.handler(({ context, input }) =>
    changeProfile(context, input),
  ),
  remove: account.me.remove.handler(({ context }) =>
    deleteAccount(context, context.account.authId),
  ),
  setPhoto: player.me.setPhoto.handler(({ context, input }) =>
    changePhoto(context, input.file),
  ),
  removePhoto: player.me.removePhoto.handler(({ context }) =>
    changePhoto(context, null),
  ),
};
