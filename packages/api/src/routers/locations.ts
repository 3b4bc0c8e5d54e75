import { addTable } from "../services/locations/add";
import { confirmTable } from "../services/locations/approval";
import {
  confirmEdit,
  editTable,
  withdrawEdit,
} from "../services/locations/edits";
import { listTables, readTable } from "../services/locations/find";
import { readMap } from "../services/locations/map";
import {
  addTablePhoto,
  removeOwnTablePhoto,
} from "../services/locations/photos";
import { player } from "./gates";

export const locationRoutes = {
  list: player.locations.list.handler(({ context, input }) =>
    listTables(context, input),
  ),
  map: player.locations.map.handler(({ context, input }) =>
    readMap(context, input),
  ),
  get: player.locations.get.handler(({ context, input }) =>
    readTable(context, input.id),
  ),
  create: player.locations.create.handler(({ context, input }) =>
    addTable(context, input),
  ),
  confirm: player.locations.confirm.handler(({ context, input }) =>
    confirmTable(context, input.id),
  ),
  edit: player.locations.edit.handler(({ context, input }) =>
    editTable(context, input),
  ),
  withdrawEdit: player.locations.withdrawEdit.handler(({ context, input }) =>
    withdrawEdit(context, input.id),
  ),
  confirmEdit: player.locations.confirmEdit.handler(({ context, input }) =>
    confirmEdit(context, input.id, input.editId),
  ),
  addPhoto: player.locations.addPhoto.handler(({ context, input }) =>
    addTablePhoto(context, input.id, input.file),
  ),
  removePhoto: player.locations.removePhoto.handler(({ context, input }) =>
    removeOwnTablePhoto(context, input.id, input.photoId),
  ),
};
