import {
  listChats,
  markChatRead,
  openDirectChat,
  readChat,
} from "../services/chats/chats";
import {
  addToGroup,
  leaveGroupChat,
  renameGroup,
  startGroup,
} from "../services/chats/groups";
import { listMessages } from "../services/chats/messages";
import { done, player } from "./gates";

export const chatRoutes = {
  list: player.chats.list.handler(({ context, input }) =>
    listChats(context, input),
  ),
  open: player.chats.open.handler(({ context, input }) =>
    openDirectChat(context, input.profileId),
  ),
  get: player.chats.get.handler(({ context, input }) =>
    readChat(context, input.id),
  ),
  messages: player.chats.messages.handler(({ context, input }) =>
    listMessages(context, input),
  ),
  markRead: player.chats.markRead.handler(({ context, input }) =>
    done(markChatRead(context, input.id, input.seq)),
  ),
  createGroup: player.chats.createGroup.handler(({ context, input }) =>
    startGroup(context, input),
  ),
  rename: player.chats.rename.handler(({ context, input }) =>
    renameGroup(context, input.id, input.name),
  ),
  addMembers: player.chats.addMembers.handler(({ context, input }) =>
    addToGroup(context, input.id, input.memberIds),
  ),
  leave: player.chats.leave.handler(({ context, input }) =>
    done(leaveGroupChat(context, input.id)),
  ),
};
