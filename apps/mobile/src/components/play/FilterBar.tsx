import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { Band } from "../../lib/play/band";
import { narrowsTypes, usePlayFilters } from "../../lib/play/filters";
import { useWhereabouts } from "../../lib/position";
import { capitalised } from "../../lib/words/text";
import { Chip, ChipStrip } from "../Chip";
import {
  HouseIcon,
  NavigationArrowIcon,
  SlidersHorizontalIcon,
} from "../icons";
import { FilterSheet } from "./FilterSheet";

function bandLabel(band: Band): string {
  if (band === "any") return "Any rating";
  return band === "near"
    ? "Near mine"
    : `${band.minRating} – ${band.maxRating}`;
}

export function FilterBar(): ReactNode {
  const [filters] = usePlayFilters();
  const { isHome } = useWhereabouts();
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => setIsOpen(true);
  const hasTypes = narrowsTypes(filters);

  return (
    <View className="pb-1">
      <ChipStrip>
        <Chip
          label={`${filters.radiusKm} km`}
          icon={isHome ? HouseIcon : NavigationArrowIcon}
          selected
          onPress={open}
        />
        <Chip
          label={
            hasTypes ? filters.types.map(capitalised).join(", ") : "All types"
          }
          selected={hasTypes}
          onPress={open}
        />
        <Chip
          label={bandLabel(filters.band)}
          selected={filters.band !== "any"}
          onPress={open}
        />
        <Chip
          label="Filters"
          icon={SlidersHorizontalIcon}
          iconOnly
          onPress={open}
        />
      </ChipStrip>
      {isOpen && <FilterSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}
