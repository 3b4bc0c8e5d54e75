import { pgTable } from "drizzle-orm/pg-core";

import { bytes, primaryId } from "../columns";

export const photos = pgTable("photos", {
  id: primaryId(),
  jpeg: bytes().notNull(),
});
