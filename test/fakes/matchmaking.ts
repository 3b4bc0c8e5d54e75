import { Refusal } from "@edgeball/contract/errors";
import { DONE } from "@edgeball/contract/fields";
import {
  eligibility,
  isListed,
  WHY_NOT_JOINABLE,
} from "@edgeball/rules/eligibility";
import { distanceKm, shownDistanceKm } from "@edgeball/rules/geo";
import { inRange } from "@edgeball/rules/rating";
import { RADII_KM } from "@edgeball/rules/requests";

import { byId, page, type FakeRoutes } from "./api";
import { aChat, aRequest, type FakeData, type StoredRequest } from "./data";

export function matchmakingRoutes(data: FakeData): FakeRoutes {
  const kmTo = (table) =>
    distanceKm({ lat: data.me.homeLat, lng: data.me.homeLng }, table);
  const viewed = (request: StoredRequest) => ({
    ...request,
    distanceKm: shownDistanceKm(kmTo(request.location)),
    eligibility: eligibility(
      { ...request, friendsOnly: false, isBlocked: false, wasReleased: false },
      data.me,
      new Date(),
    ),
  });
  const listed = (radiusKm, { types = [], ...band } = {}) =>
    data.requests
      .map(viewed)
      .filter(
        (request) =>
          isListed(request.eligibility) && kmTo(request.location) <= radiusKm,
      )
      .filter(
        ({ type, creator }) =>
          (types.length === 0 || types.includes(type)) &&
          inRange(creator.rating, band),
      );

  function join({ id }) {
    const request = byId(data.requests, id);
    const verdict = viewed(request).eligibility;
    if (verdict !== "eligible")
      throw new Refusal("CONFLICT", WHY_NOT_JOINABLE[verdict]);

    Object.assign(request, { status: "matched", joinedBy: data.me.id });
    const chat = aChat(request.creator);
    chat.games.push({
      ...request,
      chatId: chat.id,
      status: "on",
      partner: request.creator,
      requestId: id,
      proposedByMe: false,
      isMyRequest: false,
      replacesId: null,
    });
    data.chats.push(chat);
    return { chatId: chat.id };
  }

  return {
    system: { health: () => DONE },
    auth: {
      sendCode: () => DONE,
      verifyCode: () => ({ token: "token", hasProfile: true }),
      signOut: () => DONE,
    },
    me: {
      get: () => data.me,
      update: (changes) => Object.assign(data.me, changes),
    },
    alerts: { get: () => ({ alert: null }) },
    locations: {
      list: () =>
        page(
          data.tables.map((table) => ({
            ...table,
            distanceKm: shownDistanceKm(kmTo(table)),
          })),
        ),
    },
    requests: {
      join,
      list: ({ radiusKm, locationId, ...filters }) =>
        page(
          locationId
            ? listed(Infinity, filters).filter(
                (request) => request.locationId === locationId,
              )
            : listed(radiusKm, filters),
        ),
      counts: (filters) => ({
        radii: RADII_KM.map((radiusKm) => ({
          radiusKm,
          matching: listed(radiusKm, filters).length,
          unfiltered: listed(radiusKm).length,
        })),
      }),
      get: ({ id }) => viewed(byId(data.requests, id)),
      create(form) {
        const request = aRequest(
          data.me,
          byId(data.tables, form.locationId),
          form,
        );
        data.requests.push(request);
        return viewed(request);
      },
    },
    games: {
      agenda() {
        const own = data.requests
          .map(viewed)
          .filter((request) => request.eligibility === "own");
        return {
          games: data.chats.flatMap(({ games }) => games),
          proposals: [],
          gamesToRecord: [],
          openRequests: own.filter(({ status }) => status === "open"),
          lastRequest: own.at(-1) ?? null,
        };
      },
    },
    chats: {
      get: ({ id }) => byId(data.chats, id),
      markRead: () => DONE,
      messages({ id, after }) {
        const messages = data.messages.filter(
          ({ chatId, seq }) => chatId === id && seq > (after ?? 0),
        );
        return page(after === undefined ? messages.reverse() : messages);
      },
    },
    notifications: {
      list: () => page(data.notifications),
      badges: () => ({ inbox: data.notifications.length, chats: 0 }),
      markRead: () => DONE,
    },
  };
}
