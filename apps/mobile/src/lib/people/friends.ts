import { MAX_PAGE_SIZE, type Page } from "@edgeball/contract/fields";
import type { Player } from "@edgeball/contract/profiles";

import { usePages, type Pages } from "../pages";
import { useApi } from "../runtime/hooks";

export const useFriends = (): Pages<Page<Player>> =>
  usePages(useApi().friends.list, { only: "friends", limit: MAX_PAGE_SIZE });
