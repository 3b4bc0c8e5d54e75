import type { Chat, Message } from "@edgeball/contract/chats";
import type { TableFacts } from "@edgeball/contract/locations";
import type { Me } from "@edgeball/contract/me";
import type { Notification } from "@edgeball/contract/notifications";
import type { Player } from "@edgeball/contract/profiles";
import type { RequestDetail } from "@edgeball/contract/requests";
import { after, HOUR } from "@edgeball/rules/time";

export type StoredRequest = Omit<RequestDetail, "eligibility" | "distanceKm">;

/** What the in-memory API holds. A test sets it up, and reads it afterwards. */
export interface FakeData {
  isReachable: boolean;
  me: Me;
  tables: TableFacts[];
  requests: StoredRequest[];
  chats: Chat[];
  messages: Message[];
  notifications: Notification[];
}

export const aPlayer = (displayName: string, rating = 1200): Player => ({
  id: crypto.randomUUID(),
  displayName,
  rating,
  photoUrl: null,
  ratedMatches: 12,
});

export const aTable = (
  name: string,
  facts: Partial<TableFacts> = {},
): TableFacts => ({
  id: crypto.randomUUID(),
  name,
  kind: "outdoor",
  lat: 52.51,
  lng: 13.4,
  tableCount: 2,
  status: "approved",
  lit: null,
  covered: null,
  surface: null,
  accessNote: null,
  openingHours: null,
  ...facts,
});

export const aRequest = (
  creator: Player,
  location: TableFacts,
  fields: Partial<StoredRequest> = {},
): StoredRequest => ({
  id: crypto.randomUUID(),
  creator,
  creatorId: creator.id,
  location,
  locationId: location.id,
  type: "match",
  startsAt: after(new Date(), HOUR).toISOString(),
  endsAt: after(new Date(), 2 * HOUR).toISOString(),
  minRating: null,
  maxRating: null,
  note: null,
  status: "open",
  joinedBy: null,
  isFriend: false,
  ...fields,
});

export const aChat = (partner: Player, fields: Partial<Chat> = {}): Chat => ({
  id: crypto.randomUUID(),
  kind: "direct",
  name: partner.displayName,
  partner,
  members: [partner],
  games: [],
  results: [],
  partnerReadSeq: 0,
  isFriend: false,
  blockedByMe: false,
  contactBar: null,
  ...fields,
});

export const someData = (data: Partial<FakeData> = {}): FakeData => ({
  isReachable: true,
  me: {
    ...aPlayer("Alex Kern", 1216),
    email: "alex@example.com",
    level: "intermediate",
    contactPref: "chat_only",
    role: "player",
    homePlaceId: "2884161",
    neighbourhood: "Kreuzberg",
    city: "Berlin",
    countryCode: "DE",
    homeLat: 52.5,
    homeLng: 13.4,
    mutedKinds: [],
    createdAt: "2026-10-01T10:00:00.000Z",
  },
  tables: [],
  requests: [],
  chats: [],
  messages: [],
  notifications: [],
  ...data,
});
