import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { Place } from "@edgeball/contract/places";

import { useApi } from "../../lib/runtime/hooks";
import { useSearch } from "../../lib/search";
import { homeArea, placeContext } from "../../lib/words/places";
import { HouseIcon, MagnifyingGlassIcon, MapPinIcon } from "../icons";
import { Note } from "../Note";
import { Row } from "../Row";
import { FieldError, Section } from "../Section";
import { Unloaded } from "../States";
import { SearchBox } from "../TextField";

function Matches({
  q,
  onChoose,
}: {
  q: string;
  onChoose(place: Place): void;
}): ReactNode {
  const query = useQuery(
    useApi().places.search.queryOptions({
      input: { q, only: "areas", limit: 8 },
      placeholderData: keepPreviousData,
    }),
  );
  if (!query.data) return <Unloaded query={query} skeleton={{ count: 3 }} />;
  if (query.data.items.length === 0)
    return (
      <Note
        icon={MagnifyingGlassIcon}
        text="No place by that name. Try the nearest town."
      />
    );
  return query.data.items.map((place) => (
    <Row
      key={place.id}
      icon={MapPinIcon}
      title={place.name}
      subtitle={placeContext(place)}
      trailing={null}
      onPress={() => onChoose(place)}
    />
  ));
}

interface Props {
  value: Pick<Place, "neighbourhood" | "city"> | null;
  error?: string;
  onChange(place: Place): void;
}

export function HomeSearch({ value, error, onChange }: Props): ReactNode {
  const search = useSearch();

  function choose(place: Place): void {
    onChange(place);
    search.setText("");
    Keyboard.dismiss();
  }

  return (
    <Section
      label="Home area"
      hint="Your profile shows only your city. Choosing a neighbourhood puts you in its ranking, where others can see it."
    >
      <SearchBox
        label="Neighbourhood or town"
        search={search}
        autoFocus={!value}
      />
      {error ? <FieldError message={error} /> : null}
      {search.q ? (
        <Matches q={search.q} onChoose={choose} />
      ) : (
        value && <Note icon={HouseIcon} color="accent" text={homeArea(value)} />
      )}
    </Section>
  );
}
