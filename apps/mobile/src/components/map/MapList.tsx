import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { FlashList } from "@shopify/flash-list";

import type { Box } from "@edgeball/rules/geo";
import { isInBox } from "@edgeball/rules/map";
import { counted } from "@edgeball/rules/text";
import { GUTTER } from "@edgeball/ui";

import { openScreen } from "../../lib/navigation";
import { useWhereabouts } from "../../lib/position";
import { useIsOnline } from "../../lib/runtime/connectivity";
import { nearestFirst, type AreaState } from "../../lib/tables/area";
import { Button } from "../Button";
import { MagnifyingGlassIcon, PingPongIcon } from "../icons";
import { Note } from "../Note";
import { Empty, Unloaded } from "../States";
import { TableRow } from "../tables/TableRow";
import { Text } from "../Text";

interface Props {
  state: AreaState;
  /** What the map shows. */
  box: Box;
  onAdd(): void;
}

export function MapList({ state, box, onAdd }: Props): ReactNode {
  const { point } = useWhereabouts();
  const isKnown = useIsOnline() && !state.isLoading && !state.error;
  const tables = nearestFirst(
    point,
    state.area.tables.filter((table) => isInBox(table, box)),
  );
  const unlisted = state.area.clusters
    .filter((cluster) => isInBox(cluster, box))
    .reduce((sum, { count }) => sum + count, 0);

  if (tables.length + unlisted === 0)
    return (
      <ScrollView className="flex-1" contentContainerClassName="px-5 pb-24">
        {isKnown ? (
          <Empty
            icon={PingPongIcon}
            title="No tables in this area"
            text="Move the map, or add one you know."
          >
            <Button label="Add the first table" onPress={onAdd} />
          </Empty>
        ) : (
          <Unloaded query={{ ...state, data: undefined }} />
        )}
      </ScrollView>
    );

  return (
    <FlashList
      data={tables}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="pb-2">
          <TableRow table={item} onPress={() => openScreen("table", item.id)} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-2 py-2">
          <Text size="sm" tone="muted" role="heading">
            {counted(tables.length + unlisted, "place")} to play, nearest first
          </Text>
          {unlisted > 0 && (
            <Note
              icon={MagnifyingGlassIcon}
              text={`Zoom in on the map to list the other ${unlisted}.`}
            />
          )}
        </View>
      }
      ListFooterComponent={<View className="h-24" />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    />
  );
}
