import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";

import type { Point } from "@edgeball/rules/geo";

import type { Search } from "../../lib/search";
import { useHomeAsAnchor, type Anchor } from "../../lib/tables/placing";
import { MapTrifoldIcon } from "../icons";
import { PlaceMatches } from "../map/PlaceMatches";
import { Row } from "../Row";
import { Section } from "../Section";
import { SearchBox } from "../TextField";

interface Props {
  search: Search;
  near: Point;
  onChoose(place: Anchor): void;
}

const HINT =
  "Search for the nearest address, or the street or park. If we don't know the streets there yet, the town will do.";

export function AddressStep({ search, near, onChoose }: Props): ReactNode {
  const home = useHomeAsAnchor(near);
  return (
    <>
      <View className="gap-3 px-5 py-3">
        <Section
          label="Where is the table?"
          hint={search.q || home ? undefined : HINT}
        >
          <SearchBox
            label="Address, street or park"
            search={search}
            autoFocus
          />
        </Section>
        {home && (
          <Row
            icon={MapTrifoldIcon}
            iconColor="accent"
            title={`Pin it in ${home.name}`}
            subtitle="No address needed here"
            onPress={() => {
              Keyboard.dismiss();
              onChoose(home);
            }}
          />
        )}
      </View>
      {search.q ? (
        <PlaceMatches q={search.q} near={near} onChoose={onChoose} />
      ) : null}
    </>
  );
}
