import { z } from "zod";

import { id } from "@edgeball/contract/fields";
import type { Ranking, RankingQuery } from "@edgeball/contract/rankings";
import { MATCHES_TO_BE_RANKED } from "@edgeball/rules/rating";

import type { PlayerContext } from "../context";
import { EMPTY_PAGE, instantKey, pageByKey } from "../lib/paging";
import {
  selectContenders,
  selectPlacing,
  selectRankingEntry,
  type RankKey,
} from "../repositories/rankings";
import { countryName } from "./places/countries";

const count = z.int32().min(0);
const cursorKey = z.tuple([count, count, instantKey, id]);

const toRankKey = ([rating, ratedMatches, reachedAt, id]: z.infer<
  typeof cursorKey
>): RankKey => ({ rating, ratedMatches, reachedAt, id });

export async function readRanking(
  { db, viewer }: PlayerContext,
  { scope, limit, cursor }: RankingQuery,
): Promise<Ranking> {
  const {
    contender: me,
    areas,
    neighbourhood,
    city,
  } = await selectRankingEntry(db, viewer.id);
  const area = areas[scope];
  if (!area)
    return {
      ...EMPTY_PAGE,
      total: 0,
      areaName: null,
      me: { ...me, position: null },
    };

  const ladder = { scope, area };
  const { items, nextCursor } = await pageByKey(
    { limit, cursor },
    cursorKey,
    (after, limit) =>
      selectContenders(db, ladder, after && toRankKey(after), limit),
    (last) => [last.rating, last.ratedMatches, last.reachedAt, last.id],
  );
  // Counted afresh, since players above may have moved since the last page.
  const above =
    cursor && items[0] ? (await selectPlacing(db, ladder, items[0])).ahead : 0;
  const { ahead, total } = await selectPlacing(db, ladder, me);
  const isRanked = me.ratedMatches >= MATCHES_TO_BE_RANKED;
  return {
    items: items.map((player, row) => ({
      position: above + row + 1,
      ...player,
    })),
    nextCursor,
    total,
    areaName:
      scope === "country"
        ? countryName(area)
        : { friends: null, neighbourhood, city }[scope],
    me: { position: isRanked ? ahead + 1 : null, ...me },
  };
}
