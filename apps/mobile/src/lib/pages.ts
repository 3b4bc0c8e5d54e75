import {
  useInfiniteQuery,
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import type { Page } from "@edgeball/contract/fields";

interface PagedRoute<Input, Result> {
  call(input: Input): Promise<Result>;
  key(): QueryKey;
}

interface PagesOptions {
  enabled?: boolean;
  placeholderData?: typeof keepPreviousData;
  meta?: Record<string, unknown>;
  gcTime?: number;
}

/** Its `data` is the first page, holding the items of all that are loaded. */
export type Pages<Result> = UseInfiniteQueryResult<Result>;

const joinPages = <Result extends Page<unknown>>({
  pages,
}: InfiniteData<Result>): Result => ({
  ...(pages[0] as Result),
  items: pages.flatMap((page) => page.items),
});

export function usePages<Input, Result extends Page<unknown>>(
  route: PagedRoute<Input, Result>,
  input: NoInfer<Input>,
  options?: PagesOptions,
): Pages<Result> {
  return useInfiniteQuery({
    ...options,
    queryKey: [...route.key(), input],
    queryFn: ({ pageParam }) => route.call({ ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<Result>,
  });
}
