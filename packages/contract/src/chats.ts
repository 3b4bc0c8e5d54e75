import { z } from "zod";

import {
  CHAT_KINDS,
  CONTACT_BARS,
  MAX_GROUP_MEMBERS,
  MAX_GROUP_NAME_LENGTH,
  MESSAGE_KINDS,
} from "@edgeball/rules/chat";

import {
  byId,
  byProfileId,
  done,
  id,
  line,
  ownId,
  ownInstant,
  pageOf,
  paging,
} from "./fields";
import { gameSchema } from "./games";
import { matchSchema } from "./matches";
import { playerSchema } from "./profiles";
import { route } from "./route";

const seq = z.int32().min(0);
const named = playerSchema.pick({ id: true, displayName: true });

export const messageSchema = z.object({
  id: ownId,
  chatId: ownId,
  seq: z.number().describe("Counts from 1 within the chat, without gaps"),
  kind: z.enum(MESSAGE_KINDS),
  senderId: ownId.nullable(),
  sender: named.nullable(),
  subject: named.nullable().describe("The other player whom a line is about"),
  text: z.string(),
  refId: ownId.nullable().describe("The game or match that it is about"),
  clientId: z.string().nullable(),
  createdAt: ownInstant,
});
export type Message = z.infer<typeof messageSchema>;

const chatHead = z.object({
  id: ownId,
  kind: z.enum(CHAT_KINDS),
  name: z.string(),
  partner: playerSchema.nullable(),
});

const chatPreviewSchema = chatHead.extend({
  unread: z.number(),
  lastMessage: messageSchema.nullable(),
});
export type ChatPreview = z.infer<typeof chatPreviewSchema>;

const chatSchema = chatHead.extend({
  members: z.array(playerSchema),
  games: z.array(gameSchema).describe("The pair's latest games and proposals"),
  results: z.array(matchSchema).describe("Those of the latest messages"),
  partnerReadSeq: z.number(),
  isFriend: z.boolean(),
  blockedByMe: z.boolean(),
  contactBar: z.enum(CONTACT_BARS).nullable(),
});
export type Chat = z.infer<typeof chatSchema>;

export const groupForm = z.object({
  name: line(
    1,
    MAX_GROUP_NAME_LENGTH,
    `A group's name has 1 to ${MAX_GROUP_NAME_LENGTH} characters.`,
  ),
  memberIds: z
    .array(id)
    .min(1, "Choose at least one friend.")
    .max(
      MAX_GROUP_MEMBERS - 1,
      `A group holds up to ${MAX_GROUP_MEMBERS} players.`,
    ),
});
export type GroupForm = z.infer<typeof groupForm>;

const historyQuery = byId.extend({
  ...paging.shape,
  after: seq
    .optional()
    .describe("Read forwards from this number, oldest first"),
});
export type HistoryQuery = z.infer<typeof historyQuery>;

export const chats = {
  list: route("player", "GET", "/chats", "List your chats, latest first")
    .input(paging)
    .output(pageOf(chatPreviewSchema)),
  open: route("player", "POST", "/chats", "Open the direct chat with a player")
    .input(byProfileId)
    .output(chatSchema),
  get: route("player", "GET", "/chats/{id}", "Read a chat")
    .input(byId)
    .output(chatSchema),
  messages: route(
    "player",
    "GET",
    "/chats/{id}/messages",
    "List messages, newest first",
  )
    .input(historyQuery)
    .output(pageOf(messageSchema)),
  markRead: route(
    "player",
    "POST",
    "/chats/{id}/read",
    "Mark messages read up to a number",
  )
    .input(byId.extend({ seq }))
    .output(done),
  createGroup: route(
    "player",
    "POST",
    "/chats/groups",
    "Start a group with friends",
  )
    .input(groupForm)
    .output(chatSchema),
  rename: route("player", "PATCH", "/chats/{id}", "Rename a group")
    .input(byId.extend({ name: groupForm.shape.name }))
    .output(chatSchema),
  addMembers: route(
    "player",
    "POST",
    "/chats/{id}/members",
    "Add friends to a group",
  )
    .input(byId.extend({ memberIds: groupForm.shape.memberIds }))
    .output(chatSchema),
  leave: route("player", "POST", "/chats/{id}/leave", "Leave a group")
    .input(byId)
    .output(done),
};
