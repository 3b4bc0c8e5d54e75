import { randomUUID } from "node:crypto";

import type { Db } from "@edgeball/db";
import { distanceKm } from "@edgeball/rules/geo";

import { toSearchKey } from "../../lib/search-key";
import type { LocationRow } from "../../repositories/locations";
import {
  IMPORTED_FIELDS,
  reopenImported,
  retireImported,
  selectEveryLocation,
  selectLinks,
  upsertImported,
  upsertLinks,
  type ImportedLocation,
} from "../../repositories/table-import";
import { batches, idFrom, nearbyFinder } from "./collections";
import { tellApart, type NamedSite } from "./site-names";
import { SAME_SITE_KM } from "./sites";

export interface LocationCounts {
  added: number;
  updated: number;
  unchanged: number;
  /** Sites whose location a player added or edited, or a moderator hid. */
  leftAlone: number;
  /** Locations that have closed to the public, or have merged with a neighbour. */
  hidden: number;
}

const SAME_NAME_KM = 0.15;

const isTouched = (location: LocationRow): boolean =>
  location.editedAt !== null || location.status !== "approved";

/** The sites that these locations already stand for: on the same spot, or close by under the same name. */
function sitesCoveredBy(
  locations: LocationRow[],
  sites: NamedSite[],
): Set<NamedSite> {
  const sitesNear = nearbyFinder(sites, SAME_NAME_KM);
  return new Set(
    locations.flatMap((location) => {
      const near = sitesNear(location);
      const onSpot = near.filter(
        (site) => distanceKm(site, location) <= SAME_SITE_KM,
      );
      if (onSpot.length > 0) return onSpot;
      return (
        near.find(({ name }) => toSearchKey(name) === location.searchName) ?? []
      );
    }),
  );
}

const idAfter = (objectId = ""): string => idFrom(`table ${objectId}`);

/** The locations of these sites that an import hid. One that a moderator hid has kept its link. */
function retiredLocations(
  sites: NamedSite[],
  existing: Map<string, LocationRow>,
  linkedIds: Set<string>,
): Map<NamedSite, string> {
  const isRetired = (id: string): boolean =>
    existing.get(id)?.status === "hidden" && !linkedIds.has(id);
  return new Map(
    sites.flatMap((site) => {
      const id = site.objectIds.map(idAfter).find(isRetired);
      return id ? [[site, id] as const] : [];
    }),
  );
}

interface Plan {
  /** The location to write for each site that has one. */
  idOf: Map<NamedSite, string>;
  /** Imported locations that no site needs any more. */
  surplus: Set<string>;
}

function plan(
  sites: NamedSite[],
  existing: Map<string, LocationRow>,
  links: Map<string, string>,
): Plan {
  const surplus = new Set(links.values());
  const retired = retiredLocations(sites, existing, surplus);
  const retiredIds = new Set(retired.values());
  const peoples = [...existing.values()].filter((location) =>
    surplus.has(location.id)
      ? isTouched(location)
      : !retiredIds.has(location.id),
  );
  for (const { id } of peoples) surplus.delete(id);
  const covered = sitesCoveredBy(peoples, sites);

  const idOf = new Map<NamedSite, string>();
  for (const site of sites) {
    const linked = site.objectIds.flatMap(
      (objectId) => existing.get(links.get(objectId) ?? "") ?? [],
    );
    const own = linked.find(({ id }) => surplus.has(id));
    if (own) {
      surplus.delete(own.id);
      idOf.set(site, own.id);
    } else if (!linked.some(isTouched) && !covered.has(site)) {
      const id = idAfter(site.objectIds[0]);
      idOf.set(
        site,
        retired.get(site) ?? (existing.has(id) ? randomUUID() : id),
      );
    }
  }
  return { idOf, surplus };
}

const toLocation = (
  { objectIds, mappedName, fullerName, ...fields }: NamedSite,
  id: string,
): ImportedLocation => ({
  ...fields,
  id,
  searchName: toSearchKey(fields.name),
});

/** Brings the imported locations in line with the sites, and leaves alone whatever people have touched. */
export async function updateLocations(
  db: Db,
  sites: NamedSite[],
  now: Date,
): Promise<LocationCounts> {
  const existing = new Map(
    (await selectEveryLocation(db)).map((row) => [row.id, row]),
  );
  const links = new Map(
    (await selectLinks(db)).map((link) => [link.objectId, link.locationId]),
  );
  const { idOf, surplus } = plan(sites, existing, links);
  const ownIds = new Set(idOf.values());
  const hidden = new Set(await retireImported(db, [...surplus], now));
  const wasHidden = (id: string): boolean =>
    existing.get(id)?.status === "hidden";
  await reopenImported(db, [...ownIds].filter(wasHidden), now);

  const settled = [...existing.values()].filter(
    ({ id, status }) =>
      status !== "hidden" && !ownIds.has(id) && !hidden.has(id),
  );
  tellApart([...idOf.keys()], settled);
  const changed = [...idOf]
    .map(([site, id]) => toLocation(site, id))
    .filter(
      (row) =>
        wasHidden(row.id) ||
        IMPORTED_FIELDS.some(
          (field) => row[field] !== existing.get(row.id)?.[field],
        ),
    );
  for (const rows of batches(changed)) await upsertImported(db, rows, now);

  // A link to a location that was left standing is kept, so that the next import knows it too.
  const newLinks = [...idOf]
    .flatMap(([{ objectIds }, locationId]) =>
      objectIds.map((objectId) => ({ objectId, locationId })),
    )
    .filter(({ objectId, locationId }) => {
      const old = links.get(objectId);
      return old !== locationId && (!old || ownIds.has(old) || hidden.has(old));
    });
  for (const rows of batches(newLinks)) await upsertLinks(db, rows);

  const updated = changed.filter(({ id }) => existing.has(id)).length;
  return {
    added: changed.length - updated,
    updated,
    unchanged: idOf.size - changed.length,
    leftAlone: sites.length - idOf.size,
    hidden: hidden.size,
  };
}
