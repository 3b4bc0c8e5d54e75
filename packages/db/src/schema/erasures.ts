import { pgTable } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { profileRef } from "./profiles";

/** Deleted players whose data is still being erased. A row outlives its request only after a failure. */
export const erasures = pgTable("erasures", {
  profileId: profileRef().primaryKey(),
  startedAt: instant().notNull(),
});
