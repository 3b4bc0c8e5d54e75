import {
  cancelRequest,
  leaveRequest,
  releaseJoiner,
} from "../services/requests/end";
import { joinRequest } from "../services/requests/join";
import { countRequests, listRequests } from "../services/requests/play";
import { editRequest, postRequest } from "../services/requests/post";
import { readRequest } from "../services/requests/view";
import { player } from "./gates";

export const requestRoutes = {
  list: player.requests.list.handler(({ context, input }) =>
    listRequests(context, input),
  ),
  counts: player.requests.counts.handler(({ context, input }) =>
    countRequests(context, input),
  ),
  get: player.requests.get.handler(({ context, input }) =>
    readRequest(context, input.id),
  ),
  create: player.requests.create.handler(({ context, input }) =>
    postRequest(context, input),
  ),
  update: player.requests.update.handler(({ context, input }) =>
    editRequest(context, input.id, input),
  ),
  join: player.requests.join.handler(({ context, input }) =>
    joinRequest(context, input.id),
  ),
  leave: player.requests.leave.handler(({ context, input }) =>
    leaveRequest(context, input.id),
  ),
  release: player.requests.release.handler(({ context, input }) =>
    releaseJoiner(context, input.id),
  ),
  cancel: player.requests.cancel.handler(({ context, input }) =>
    cancelRequest(context, input.id),
  ),
};
