import type { ReactNode } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import type { TableDetail, TableFacts } from "@edgeball/contract/locations";

import { useAction } from "../../lib/action";
import { openReport } from "../../lib/people/actions";
import { useDistanceTo, useWhereabouts } from "../../lib/position";
import { useIsCramped } from "../../lib/room";
import { useIsOnline } from "../../lib/runtime/connectivity";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { openDirections } from "../../lib/tables/directions";
import { useKeptTables } from "../../lib/tables/kept";
import { usePrefetchRequestsAt } from "../../lib/tables/requests-at";
import { FACT_LABELS, factInWords } from "../../lib/tables/words";
import { distanceInWords } from "../../lib/words/places";
import { capitalised, dotted } from "../../lib/words/text";
import { IconAvatar } from "../Avatar";
import { Button, type ButtonProps } from "../Button";
import { StatTiles } from "../Card";
import { FlagIcon, NavigationArrowIcon, PencilSimpleIcon } from "../icons";
import { ReviewRow } from "../moderation/ReviewRow";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { Text, type Tone } from "../Text";
import { EditCard, PendingCard } from "./ApprovalCards";
import { lookOf } from "./kind-looks";
import { RequestsHere } from "./RequestsHere";
import { TablePhotos } from "./TablePhotos";

/** Offline, only the facts that the map has kept are known. */
type Known = TableFacts & Partial<TableDetail>;

const isDetailed = (table: Known): table is TableDetail => "photos" in table;

function Title({ table }: { table: TableFacts }): ReactNode {
  const { Icon, color } = lookOf(table);
  const distance = distanceInWords(useDistanceTo(table));
  const from = useWhereabouts().isHome ? "from home" : "away";
  return (
    <View className="flex-row items-center gap-4">
      {!useIsCramped() && <IconAvatar icon={Icon} color={color} size={64} />}
      <View className="flex-1 gap-1">
        <Text size="xl" medium role="heading">
          {table.name}
        </Text>
        <Text size="sm" tone="muted">
          {dotted(capitalised(table.kind), `${distance} ${from}`)}
        </Text>
      </View>
    </View>
  );
}

function Facts({ table }: { table: TableFacts }): ReactNode {
  const stat = (fact: keyof typeof FACT_LABELS): [string, string, Tone] => [
    FACT_LABELS[fact],
    factInWords(table[fact]),
    table[fact] === null ? "muted" : "ink",
  ];
  const notes = [stat("openingHours"), stat("accessNote")];
  return (
    <View className="gap-2.5">
      <StatTiles
        stats={[
          stat("tableCount"),
          stat("surface"),
          stat("covered"),
          stat("lit"),
        ]}
      />
      {table.openingHours || table.accessNote ? (
        notes.map((note) => <StatTiles key={note[0]} stats={[note]} />)
      ) : (
        <StatTiles stats={notes} />
      )}
    </View>
  );
}

function Corrections({ id }: { id: string }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <Button
        label="Edit"
        icon={PencilSimpleIcon}
        variant="secondary"
        className="flex-1"
        needsServer
        onPress={() => router.push(`/table/${id}/edit`)}
      />
      <Button
        label="Report"
        icon={FlagIcon}
        variant="secondary"
        className="flex-1"
        needsServer
        onPress={() => openReport({ targetType: "location", targetId: id })}
      />
    </View>
  );
}

function TableFooter({ table }: { table: Known }): ReactNode {
  const { id } = table;
  const { toast, confirm } = useOverlays();
  const vouch = useAction(useApi().locations.confirm.call, {
    refresh: ["locations"],
    onDone: ({ status }) =>
      toast({
        text:
          status === "approved"
            ? "Thanks. This table is now on the map for everyone."
            : "Thanks for confirming.",
      }),
  });
  const directions: ButtonProps = {
    label: "Directions",
    icon: NavigationArrowIcon,
    variant: "secondary",
    onPress: () => openDirections(table),
  };

  if (table.status === "approved" || table.isMine)
    return (
      <Footer
        secondary={directions}
        label="Play here"
        needsServer
        onPress={() =>
          router.push({ pathname: "/request/new", params: { locationId: id } })
        }
      />
    );
  if (!isDetailed(table) || table.confirmedByMe)
    return <Footer {...directions} />;
  return (
    <Footer
      secondary={directions}
      label="Confirm"
      needsServer
      busy={vouch.isBusy}
      onPress={() =>
        confirm({
          title: "Is this table really there?",
          text: "Confirm only a table that you have seen yourself.",
          label: "Yes, it's there",
          onConfirm: () => vouch.run({ id }),
        })
      }
    />
  );
}

export function TableScreen({ id }: { id: string }): ReactNode {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery(
    useApi().locations.get.queryOptions({ input: { id }, staleTime: 0 }),
  );
  const kept = useKeptTables().tables.find((table) => table.id === id);
  usePrefetchRequestsAt(id);
  const known: Known | undefined = data ?? (isOnline ? undefined : kept);

  return (
    <DetailScreen title="Table">
      <Loaded
        query={{ data: known, error, refetch }}
        skeleton={{ shape: "detail" }}
      >
        {(table) => (
          <>
            <Body>
              <Title table={table} />
              {isDetailed(table) && (
                <>
                  {table.status === "pending" && <PendingCard table={table} />}
                  <TablePhotos table={table} />
                </>
              )}
              <Facts table={table} />
              <Corrections id={id} />
              <ReviewRow type="location" id={id} />
              {table.edits?.map((edit) => (
                <EditCard key={edit.id} table={table} edit={edit} />
              ))}
              <RequestsHere table={table} />
            </Body>
            <TableFooter table={table} />
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}
