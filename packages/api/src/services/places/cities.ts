import { distanceKm } from "@edgeball/rules/geo";
import { cellAt, cellsAround } from "@edgeball/rules/grid";

import type { GeoName } from "./geonames";

const REACH_KM = 30;

/** Cities whose districts GeoNames lists as towns, by id, with the admin codes that they cover. */
const CITY_AREAS: Record<string, RegExp> = {
  2950159: /^DE\.16\./, // Berlin
  2911298: /^DE\.04\./, // Hamburg
  2867714: /^DE\.02\.091\.09162\./, // Munich
  2761369: /^AT\.09\./, // Vienna
  2643743: /^GB\.ENG\.GLA\./, // London
  2988507: /^FR\.11\.75\./, // Paris
  756135: /^PL\.78\.1465\./, // Warsaw
  5128581: /^US\.NY\.(005|047|061|081|085)\./, // New York
};

const isNeighbourhood = (place: GeoName): boolean =>
  place.featureCode === "PPLX";

const sharesRegions = (a: GeoName, b: GeoName): boolean =>
  a.admin.every(
    (code, level) => !code || !b.admin[level] || code === b.admin[level],
  );

/** Gives the function that finds a place's city. A town is its own. */
export function cityFinder(places: GeoName[]): (place: GeoName) => GeoName {
  const bigCities = places.filter((place) => place.id in CITY_AREAS);
  const bigCityOf = (place: GeoName): GeoName | undefined => {
    const codes = place.admin.join(".");
    return bigCities.find((city) => CITY_AREAS[city.id]?.test(codes));
  };

  const townsByCell = new Map<string, GeoName[]>();
  for (const place of places) {
    if (isNeighbourhood(place) || (bigCityOf(place) ?? place) !== place)
      continue;
    const cell = cellAt(place, REACH_KM);
    const towns = townsByCell.get(cell);
    if (towns) towns.push(place);
    else townsByCell.set(cell, [place]);
  }

  function strongestPull(place: GeoName): GeoName {
    let best = { town: place, pull: 0 };
    for (const town of cellsAround(place, REACH_KM).flatMap(
      (cell) => townsByCell.get(cell) ?? [],
    )) {
      if (town.population <= place.population || !sharesRegions(place, town))
        continue;
      const km = distanceKm(place, town);
      const pull = town.population / (km + 2) ** 2;
      if (km <= REACH_KM && pull > best.pull) best = { town, pull };
    }
    return best.town;
  }

  return (place) =>
    bigCityOf(place) ?? (isNeighbourhood(place) ? strongestPull(place) : place);
}
