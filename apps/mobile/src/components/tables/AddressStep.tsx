import type { ReactNode } from "react";
import { View } from "react-native";

import type { Place } from "@edgeball/contract/places";
import type { Point } from "@edgeball/rules/geo";

import type { Search } from "../../lib/search";
import { PlaceMatches } from "../map/PlaceMatches";
import { Section } from "../Section";
import { SearchBox } from "../TextField";

interface Props {
  search: Search;
  near: Point;
  onChoose(place: Place): void;
}

const HINT =
  "Search for the nearest address, or the street or park. If we don't know the streets there yet, the town will do.";

export function AddressStep({ search, near, onChoose }: Props): ReactNode {
  return (
    <>
      <View className="px-5 py-3">
        <Section label="Where is the table?" hint={search.q ? undefined : HINT}>
          <SearchBox
            label="Address, street or park"
            search={search}
            autoFocus
          />
        </Section>
      </View>
      {search.q ? (
        <PlaceMatches q={search.q} near={near} onChoose={onChoose} />
      ) : null}
    </>
  );
}
