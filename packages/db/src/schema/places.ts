import { index, integer, pgTable, real, text } from "drizzle-orm/pg-core";

import { position, searchKey } from "../columns";

/** Towns and neighbourhoods. A town is its own city. */
export const places = pgTable(
  "places",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    cityId: text().notNull(),
    city: text().notNull(),
    region: text(),
    countryCode: text().notNull(),
    ...position(),
    population: integer().notNull(),
    /** The words of its city, region and country, which narrow a search. */
    surroundings: text().notNull(),
  },
  (table) => [index("places_by_position").on(table.lat, table.lng)],
);

/** Every spelling that finds a place. */
export const placeNames = pgTable(
  "place_names",
  {
    key: searchKey().notNull(),
    placeId: text().notNull(),
    weight: real().notNull(),
  },
  (table) => [
    index("place_names_by_key").on(table.key, table.weight, table.placeId),
  ],
);
