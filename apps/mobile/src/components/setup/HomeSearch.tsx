import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { Place } from "@edgeball/contract/places";

import type { Home } from "../../lib/auth/profile-form";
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
  value: Home | null;
  error?: string;
  onChange(home: Home | null): void;
}

export function HomeSearch({ value, error, onChange }: Props): ReactNode {
  const search = useSearch();
  const [before, setBefore] = useState<Home>();

  function choose(home: Home): void {
    onChange(home);
    search.setText("");
    Keyboard.dismiss();
  }

  return (
    <Section
      label="Home area"
      hint="Your profile shows only your city. Choosing a neighbourhood puts you in its ranking, where others can see it."
    >
      {value ? (
        <Row
          icon={HouseIcon}
          iconColor="accent"
          title={homeArea(value)}
          subtitle="Change"
          onPress={() => {
            setBefore(value);
            onChange(null);
          }}
        />
      ) : (
        <>
          <SearchBox label="Neighbourhood or town" search={search} autoFocus />
          {error ? <FieldError message={error} /> : null}
          {search.q ? <Matches q={search.q} onChoose={choose} /> : null}
          {before && (
            <Row
              icon={HouseIcon}
              title={`Keep ${homeArea(before)}`}
              trailing={null}
              onPress={() => choose(before)}
            />
          )}
        </>
      )}
    </Section>
  );
}
