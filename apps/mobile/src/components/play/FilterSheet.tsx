import type { ReactNode } from "react";

import { RADII_KM } from "@edgeball/rules/requests";
import { counted } from "@edgeball/rules/text";

import {
  DEFAULT_FILTERS,
  narrowsTypes,
  usePlayFilters,
  type PlayFilters,
} from "../../lib/play/filters";
import { useRadiusCounts } from "../../lib/play/queries";
import { useWhereabouts } from "../../lib/position";
import { Button, LinkButton } from "../Button";
import { Choice, MultiChoice } from "../Choice";
import { NavigationArrowIcon } from "../icons";
import { BandField } from "../requests/BandField";
import { TYPE_OPTIONS } from "../requests/RequestType";
import { Section } from "../Section";
import { Sheet } from "../Sheet";

const SORT_OPTIONS = [
  { value: "soonest", label: "Soonest" },
  { value: "nearest", label: "Nearest" },
] as const;

export function FilterSheet({ onClose }: { onClose(): void }): ReactNode {
  const { isHome, locate } = useWhereabouts();
  const [filters, setFilters] = usePlayFilters();
  const change = (changes: Partial<PlayFilters>): void =>
    setFilters({ ...filters, ...changes });

  const counts = useRadiusCounts(filters);
  const countWithin = (radiusKm: number): number | undefined =>
    counts?.find((count) => count.radiusKm === radiusKm)?.matching;
  const radii = RADII_KM.map((value) => ({
    value,
    label: `${value} km`,
    detail: counts ? `${countWithin(value)} open` : "",
  }));
  const total = countWithin(filters.radiusKm);

  return (
    <Sheet
      title="Filters"
      aside={
        <LinkButton label="Reset" onPress={() => setFilters(DEFAULT_FILTERS)} />
      }
      onClose={onClose}
    >
      {(close) => (
        <>
          <Section
            label="Distance"
            aside={isHome ? "from your home" : "from your position"}
          >
            <Choice
              options={radii}
              value={filters.radiusKm}
              onChange={(radiusKm) => change({ radiusKm })}
            />
            {isHome && (
              <Button
                label="Use my position"
                icon={NavigationArrowIcon}
                variant="secondary"
                size="card"
                onPress={locate}
              />
            )}
          </Section>
          <Section label="Type" aside={!narrowsTypes(filters) && "showing all"}>
            <MultiChoice
              options={TYPE_OPTIONS}
              value={filters.types}
              onChange={(types) => change({ types })}
            />
          </Section>
          <BandField
            label="Player's rating"
            value={filters.band}
            onChange={(band) => change({ band })}
          />
          <Section label="Sort by">
            <Choice
              options={SORT_OPTIONS}
              value={filters.sort}
              onChange={(sort) => change({ sort })}
            />
          </Section>
          <Button
            label={total ? `Show ${counted(total, "request")}` : "Done"}
            size="footer"
            className="mt-1"
            onPress={close}
          />
        </>
      )}
    </Sheet>
  );
}
