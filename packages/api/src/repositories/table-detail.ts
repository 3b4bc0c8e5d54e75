import { and, eq, ne, sql } from "drizzle-orm";

import type { TableDetail } from "@edgeball/contract/locations";
import type { Db } from "@edgeball/db";
import { locations } from "@edgeball/db/schema/locations";

import { tableFactColumns } from "./locations";
import { photoUrl } from "./photos";
import { prepared } from "./prepared";
import { iso, param } from "./sql";

const SHOWN_EDITS = 5;

const table = param("id");
const viewer = param("viewerId");

const photos = sql<TableDetail["photos"]>`to_json(array(
  select json_build_object('id', photo.id, 'url', ${photoUrl(sql`photo.id`)}, 'isMine', photo.uploaded_by = ${viewer})
  from location_photos photo where photo.location_id = ${table} order by photo.created_at, photo.id))`;

const edits = sql<TableDetail["edits"]>`to_json(array(
  select json_build_object(
    'id', edit.id,
    'changes', edit.changes,
    'addressUnchecked', edit.address_unchecked,
    'isMine', edit.proposed_by = ${viewer},
    'confirmations', (select count(*) from edit_confirmations where edit_id = edit.id),
    'confirmedByMe', exists(select from edit_confirmations where edit_id = edit.id and profile_id = ${viewer}))
  from location_edits edit where edit.location_id = ${table}
  order by edit.proposed_by = ${viewer} desc, edit.created_at desc limit ${sql.raw(`${SHOWN_EDITS}`)}))`;

const tableDetail = prepared("table_detail", (db) =>
  db
    .select({
      ...tableFactColumns,
      confirmations: locations.confirmations,
      addressUnchecked: locations.addressUnchecked,
      updatedAt: iso(locations.updatedAt),
      isMine: sql<boolean>`${locations.createdBy} is not distinct from ${viewer}`,
      confirmedByMe: sql<boolean>`exists(select from location_confirmations where location_id = ${table} and profile_id = ${viewer})`,
      photos,
      edits,
    })
    .from(locations)
    .where(and(eq(locations.id, table), ne(locations.status, "hidden"))),
);

/** Says what is the viewer's own, and nothing of anyone else's part. */
export async function selectTableDetail(
  db: Db,
  viewerId: string,
  id: string,
): Promise<TableDetail | undefined> {
  const [detail] = await tableDetail(db, { viewerId, id });
  return detail;
}
