import type { ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { goBack } from "../../lib/navigation";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { Body, DetailScreen } from "../Screen";
import { Unloaded } from "../States";
import { TableForm } from "./TableForm";

export function EditTableScreen({ id }: { id: string }): ReactNode {
  const { toast } = useOverlays();
  const query = useQuery(
    useApi().locations.get.queryOptions({ input: { id } }),
  );

  if (!query.data)
    return (
      <DetailScreen title="Edit table">
        <Body>
          <Unloaded query={query} skeleton={{ shape: "form" }} />
        </Body>
      </DetailScreen>
    );
  return (
    <TableForm
      editing={query.data}
      onSaved={({ edits }) => {
        goBack();
        toast({
          text: edits.some(({ isMine }) => isMine)
            ? "Thanks. Your edit is waiting to be confirmed."
            : "Saved.",
        });
      }}
      onDuplicate={(table) => router.replace(`/table/${table.id}`)}
    />
  );
}
