import { useState, type ReactNode } from "react";
import { skipToken, useQuery } from "@tanstack/react-query";

import { useAgenda } from "../../lib/play/queries";
import { blankDraft, draftLike } from "../../lib/requests/draft";
import { useApi } from "../../lib/runtime/hooks";
import { Body, DetailScreen } from "../Screen";
import { Skeleton } from "../Skeleton";
import { RequestForm } from "./RequestForm";

export type NewRequestParams = {
  /** The table to play at. */
  locationId?: string;
  /** The request to post again. Left out, the last one fills the form. */
  like?: string;
};

export function NewRequestScreen({
  locationId,
  like,
}: NewRequestParams): ReactNode {
  const api = useApi();
  const agenda = useAgenda();
  const table = useQuery(
    api.locations.get.queryOptions({
      input: locationId ? { id: locationId } : skipToken,
    }),
  );
  const model = useQuery(
    api.requests.get.queryOptions({ input: like ? { id: like } : skipToken }),
  );

  // These only prefill, so the form opens without those that fail.
  const isLoading = [agenda, table, model].some(
    (query) => query.isLoading && query.errorUpdateCount === 0,
  );
  const [hasOpened, setHasOpened] = useState(false);
  if (!isLoading && !hasOpened) setHasOpened(true);

  const earlier = model.data ?? agenda.data?.lastRequest;
  const draft = earlier
    ? draftLike(earlier, new Date())
    : blankDraft(new Date());

  return (
    <DetailScreen title="New request">
      {hasOpened ? (
        <RequestForm
          draft={{
            ...draft,
            table: table.data ?? draft.table,
            note: model.data?.note ?? "",
          }}
        />
      ) : (
        <Body>
          <Skeleton shape="form" />
        </Body>
      )}
    </DetailScreen>
  );
}
