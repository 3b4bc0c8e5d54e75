import { useMemo, type ReactNode } from "react";
import { Linking, View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import type { Table } from "@edgeball/contract/locations";
import type { TableReview } from "@edgeball/contract/moderation";

import { useDecision } from "../../lib/moderation/decisions";
import { confirmationsInWords } from "../../lib/moderation/words";
import { goBack } from "../../lib/navigation";
import { useApi, useDevice } from "../../lib/runtime/hooks";
import { mapLink } from "../../lib/tables/directions";
import { LinkButton } from "../Button";
import { WarningCircleIcon } from "../icons";
import { tableMarker } from "../map/Pins";
import { Note } from "../Note";
import { Body, DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";
import { TableFactTiles } from "../tables/TableFactTiles";
import { Tag, type TagProps } from "../Tag";
import { Text } from "../Text";
import { OpenReports, PastRecord } from "./CaseSections";
import { ReviewedPhotos } from "./ReviewedPhotos";

const STREET_ZOOM = 16;

function statusTag({ status, confirmations }: TableReview): TagProps {
  if (status === "hidden") return { label: "Hidden", tone: "red" };
  return status === "pending"
    ? { label: confirmationsInWords(confirmations), tone: "amber" }
    : { label: "On the map", tone: "green" };
}

function Spot({ table }: { table: Table }): ReactNode {
  const { MapView } = useDevice();
  const { lat, lng } = table;
  const camera = useMemo(() => ({ lat, lng, zoom: STREET_ZOOM }), [lat, lng]);
  return (
    <Section
      label="Pin"
      aside={
        <View className="-my-3">
          <LinkButton
            label="Open in maps"
            onPress={() => Linking.openURL(mapLink(table))}
          />
        </View>
      }
    >
      {/* A map that took touches would stop the screen from scrolling. */}
      <View
        className="h-40 overflow-hidden border border-hairline"
        style={{ pointerEvents: "none" }}
      >
        <MapView
          camera={camera}
          markers={[tableMarker(table)]}
          inset={0}
          onSettle={() => undefined}
        />
      </View>
    </Section>
  );
}

function Verdicts({ table: { id, status } }: { table: Table }): ReactNode {
  const approve = useDecision("approveTable", goBack);
  // It does not go back, since the screen behind may be the table that has just gone.
  const hide = useDecision("hideTable");
  const restore = useDecision("restoreTable");
  const hiding = {
    ...hide(id),
    label: "Hide",
    variant: "destructive",
  } as const;

  if (status === "hidden")
    return <Footer {...restore(id)} label="Restore table" />;
  if (status === "approved") return <Footer {...hiding} />;
  return <Footer {...approve(id)} label="Approve" secondary={hiding} />;
}

export function TableReviewScreen({ id }: { id: string }): ReactNode {
  const query = useQuery(
    useApi().moderation.table.queryOptions({ input: { id }, staleTime: 0 }),
  );
  return (
    <DetailScreen title="Review table">
      <Loaded query={query} skeleton={{ shape: "detail" }}>
        {(table) => (
          <>
            <Body>
              <View className="gap-2">
                <Text size="xl" medium role="heading">
                  {table.name}
                </Text>
                <View className="flex-row flex-wrap items-center gap-2.5">
                  <Tag {...statusTag(table)} />
                  <Text size="sm" tone="muted">
                    {table.town}
                  </Text>
                </View>
              </View>
              <OpenReports file={table} />
              <ReviewedPhotos name={table.name} photos={table.photos} />
              <View className="gap-2.5">
                <Spot table={table} />
                {table.addressUnchecked && (
                  <Note
                    icon={WarningCircleIcon}
                    color="amber"
                    text="Address unchecked: we have no street data here to test the pin against."
                  />
                )}
                <TableFactTiles table={table} />
              </View>
              <PastRecord file={table} />
            </Body>
            <Verdicts table={table} />
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}
