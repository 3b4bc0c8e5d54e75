import {
  and,
  desc,
  inArray,
  ne,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";

import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { afterFirstWord, profiles } from "@edgeball/db/schema/profiles";

import type { Slice } from "../lib/paging";
import { isActive, playerColumns } from "./profiles";
import { isBlockedWith } from "./relations";
import { startsWith } from "./sql";

const CANDIDATES = 100;

export function selectPlayersNamed(
  db: Db,
  viewerId: string,
  prefix: string,
  { offset, limit }: Slice,
): Promise<(Player & { city: string | null })[]> {
  const inMyCity = sql`${profiles.cityId} = (select city_id from profiles where id = ${viewerId})`;
  // Each branch reads the head of one index, so a common name costs no more than a rare one.
  const firstBy = (name: SQLWrapper, narrowing?: SQL) =>
    db
      .select({ id: profiles.id })
      .from(profiles)
      .where(
        and(
          startsWith(name, prefix),
          narrowing,
          isActive,
          ne(profiles.id, viewerId),
          not(isBlockedWith(viewerId, profiles.id)),
        ),
      )
      .orderBy(sql`${name}`)
      .limit(CANDIDATES);

  return db
    .select({ ...playerColumns(profiles), city: profiles.city })
    .from(profiles)
    .where(
      inArray(
        profiles.id,
        unionAll(
          firstBy(profiles.searchName, inMyCity),
          firstBy(profiles.searchName),
          firstBy(afterFirstWord(profiles.searchName)),
        ),
      ),
    )
    .orderBy(desc(inMyCity), profiles.searchName, profiles.id)
    .offset(offset)
    .limit(limit);
}
