import type { ReactNode } from "react";
import { Keyboard, ScrollView } from "react-native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Icon } from "phosphor-react-native";

import type { Place } from "@edgeball/contract/places";
import type { Point } from "@edgeball/rules/geo";

import { useApi } from "../../lib/runtime/hooks";
import { placeContext } from "../../lib/words/places";
import {
  HouseIcon,
  MagnifyingGlassIcon,
  MapPinIcon,
  MapTrifoldIcon,
  TreeIcon,
} from "../icons";
import { Note } from "../Note";
import { Row } from "../Row";
import { Unloaded } from "../States";

const ICONS: Record<Place["kind"], Icon> = {
  area: MapTrifoldIcon,
  address: HouseIcon,
  street: MapPinIcon,
  park: TreeIcon,
};

interface Props {
  q: string;
  /** Places nearer to this come first. */
  near: Point;
  onChoose(place: Place): void;
}

export function PlaceMatches({ q, near, onChoose }: Props): ReactNode {
  const query = useQuery(
    useApi().places.search.queryOptions({
      input: { q, lat: near.lat, lng: near.lng, limit: 10 },
      placeholderData: keepPreviousData,
    }),
  );
  const isOutdated = query.isPlaceholderData && query.isPaused;
  const places = isOutdated ? undefined : query.data?.items;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-2 px-5 pb-6"
    >
      {!places && <Unloaded query={query} skeleton={{ count: 3 }} />}
      {places?.length === 0 && (
        <Note
          icon={MagnifyingGlassIcon}
          text="No place by that name. Try the street alone, or the town."
        />
      )}
      {places?.map((place) => (
        <Row
          key={place.id}
          icon={ICONS[place.kind]}
          title={place.name}
          subtitle={placeContext(place, places)}
          trailing={null}
          onPress={() => {
            Keyboard.dismiss();
            onChoose(place);
          }}
        />
      ))}
    </ScrollView>
  );
}
