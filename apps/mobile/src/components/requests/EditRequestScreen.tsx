import type { ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";

import { draftOf } from "../../lib/requests/draft";
import { useApi } from "../../lib/runtime/hooks";
import { DetailScreen } from "../Screen";
import { Loaded } from "../States";
import { RequestForm } from "./RequestForm";

export function EditRequestScreen({ id }: { id: string }): ReactNode {
  const query = useQuery(useApi().requests.get.queryOptions({ input: { id } }));
  return (
    <DetailScreen title="Edit request">
      <Loaded query={query} skeleton={{ shape: "form" }}>
        {(request) => (
          <RequestForm draft={draftOf(request)} editing={request} />
        )}
      </Loaded>
    </DetailScreen>
  );
}
