import type { TableDetail } from "@edgeball/contract/locations";
import type { Place } from "@edgeball/contract/places";
import { distanceKm } from "@edgeball/rules/geo";
import { isInBox } from "@edgeball/rules/map";
import { ADDRESS_REACH_METRES } from "@edgeball/rules/tables";

import { byId, page, type FakeRoutes } from "./api";
import { aTable, type FakeData } from "./data";

export const WIENER_STRASSE: Place = {
  id: "wiener-10",
  kind: "address",
  name: "Wiener Straße 10",
  neighbourhood: "Kreuzberg",
  city: "Berlin",
  region: "Berlin",
  country: "Germany",
  countryCode: "DE",
  lat: 52.4985,
  lng: 13.4275,
};

export function tableRoutes(data: FakeData): FakeRoutes {
  const detail = (id: string): TableDetail => ({
    confirmations: 0,
    confirmedByMe: false,
    isMine: false,
    addressUnchecked: false,
    updatedAt: data.me.createdAt,
    photos: [],
    edits: [],
    ...byId(data.tables, id),
  });

  return {
    places: {
      search: () => page([WIENER_STRASSE]),
      checkPin(pin) {
        const metres = Math.round(1000 * distanceKm(pin, WIENER_STRASSE));
        const verdict = metres > ADDRESS_REACH_METRES ? "too_far" : "near";
        return { metres, verdict, message: `The pin is ${metres} m away.` };
      },
    },
    locations: {
      get: ({ id }) => detail(id),
      map: ({ kind, unconfirmed, ...box }) => ({
        clusters: [],
        tables: data.tables.filter(
          (table) =>
            isInBox(table, box) &&
            table.kind === (kind ?? table.kind) &&
            (unconfirmed || table.status === "approved"),
        ),
      }),
      create(form) {
        const table = {
          ...aTable(form.name, { ...form, status: "pending" }),
          isMine: true,
        };
        data.tables.push(table);
        return detail(table.id);
      },
    },
  };
}
