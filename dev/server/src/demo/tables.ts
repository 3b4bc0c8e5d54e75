import { sql } from "drizzle-orm";

import type { Context } from "@edgeball/api";
import { toSearchKey } from "@edgeball/api/lib/search-key";
import { importSources } from "@edgeball/api/services/import/sources";
import { locations } from "@edgeball/db/schema/locations";

import { stableId } from "./acting";

type Site = [name: string, lat: number, lng: number, tableCount: number];

// The parks and halls are real and their positions rough. Their tables and facts are made up.
export const PARKS: Site[] = [
  ["Görlitzer Park", 52.4967, 13.4372, 3],
  ["Böcklerpark", 52.4972, 13.4089, 2],
  ["Mariannenplatz", 52.5035, 13.4255, 2],
  ["Viktoriapark", 52.4881, 13.3815, 2],
  ["Park am Gleisdreieck", 52.4945, 13.3768, 6],
  ["Oranienplatz", 52.5024, 13.4159, 1],
  ["Waldeckpark", 52.5061, 13.4031, 2],
  ["Lausitzer Platz", 52.5004, 13.4311, 2],
  ["Hohenstaufenplatz", 52.4919, 13.4218, 3],
  ["Paul-Lincke-Ufer", 52.4938, 13.4297, 2],
  ["Chamissoplatz", 52.4879, 13.3911, 1],
  ["Besselpark", 52.5043, 13.3922, 2],
  ["Mendelssohn-Bartholdy-Park", 52.5019, 13.3773, 2],
  ["Volkspark Hasenheide", 52.4845, 13.4162, 4],
  ["Reuterplatz", 52.4889, 13.4291, 2],
  ["Weichselplatz", 52.4886, 13.4384, 2],
  ["Körnerpark", 52.4709, 13.4381, 2],
  ["Tempelhofer Feld", 52.4757, 13.4171, 4],
  ["Schillerpromenade", 52.4771, 13.4222, 3],
  ["Böhmischer Platz", 52.4733, 13.4501, 2],
  ["Wildenbruchplatz", 52.4839, 13.4451, 2],
  ["Schlesischer Busch", 52.4951, 13.4502, 2],
  ["Treptower Park", 52.4893, 13.4671, 3],
  ["Boxhagener Platz", 52.5108, 13.4597, 2],
  ["Traveplatz", 52.5106, 13.4685, 2],
  ["Forckenbeckplatz", 52.5202, 13.4611, 3],
  ["Comeniusplatz", 52.5121, 13.4481, 2],
  ["Rudolfplatz", 52.5025, 13.4548, 2],
  ["Volkspark Friedrichshain", 52.5275, 13.4351, 5],
  ["Helmholtzplatz", 52.5433, 13.4195, 3],
  ["Kollwitzplatz", 52.5362, 13.4175, 2],
  ["Mauerpark", 52.5436, 13.4025, 3],
  ["Arnimplatz", 52.5515, 13.4075, 2],
  ["Humannplatz", 52.5494, 13.4222, 2],
  ["Teutoburger Platz", 52.5316, 13.4089, 2],
  ["Monbijoupark", 52.5231, 13.3965, 3],
  ["Volkspark am Weinberg", 52.5322, 13.4008, 3],
  ["Köllnischer Park", 52.5128, 13.4141, 1],
  ["Arkonaplatz", 52.5372, 13.4021, 2],
  ["Volkspark Humboldthain", 52.5449, 13.3851, 3],
  ["Leopoldplatz", 52.5476, 13.3611, 2],
  ["Kleiner Tiergarten", 52.5257, 13.3449, 3],
  ["Nelly-Sachs-Park", 52.4964, 13.3679, 2],
  ["Rudolph-Wilde-Park", 52.4831, 13.3402, 4],
  ["Lietzenseepark", 52.5066, 13.2881, 3],
  ["Bürgerpark Pankow", 52.5696, 13.3945, 2],
];

export const HALLS: Site[] = [
  ["Sporthalle Lobeck", 52.5022, 13.4066, 10],
  ["Flatow-Sporthalle", 52.4981, 13.4468, 8],
  ["Sporthalle Urbanstraße", 52.4931, 13.4081, 6],
  ["Sporthalle Wrangelstraße", 52.5018, 13.4362, 6],
  ["Sporthalle Oderstraße", 52.4689, 13.4215, 8],
  ["Sporthalle Innstraße", 52.4817, 13.4459, 6],
  ["Sporthalle Samariterstraße", 52.5181, 13.4659, 8],
  ["Max-Schmeling-Halle", 52.5447, 13.4043, 12],
  ["Sporthalle Sredzkistraße", 52.5383, 13.4149, 6],
  ["Sporthalle Schöneberg", 52.4779, 13.3481, 12],
  ["Sporthalle Charlottenburg", 52.5209, 13.3081, 14],
  ["Sportforum Berlin", 52.5395, 13.4771, 16],
  ["Sporthalle Kiefholzstraße", 52.4879, 13.4531, 6],
  ["Sporthalle am Poststadion", 52.5293, 13.3591, 8],
];

export const SITES = [...PARKS, ...HALLS];

export async function addTables(ctx: Context): Promise<void> {
  const basics = ([name, lat, lng, tableCount]: Site) =>
    ({
      id: stableId(name),
      name,
      searchName: toSearchKey(name),
      lat,
      lng,
      tableCount,
      status: "approved",
      updatedAt: ctx.now(),
    }) as const;

  await ctx.db.insert(locations).values([
    ...PARKS.map((site, index) => ({
      ...basics(site),
      kind: "outdoor" as const,
      surface: index % 5 === 4 ? null : "Concrete",
      lit: index % 7 === 6 ? null : index % 4 === 0,
      covered: index % 11 === 4,
      accessNote:
        index % 3 === 0
          ? "Free. Metal nets, so bring only bats and a ball."
          : null,
    })),
    ...HALLS.map((site) => ({
      ...basics(site),
      kind: "indoor" as const,
      surface: "Wood",
      lit: true,
      covered: true,
      accessNote: "Open play for a small fee. Indoor shoes only.",
      openingHours: "Mon–Fri 16:00–22:00, Sat–Sun 10:00–22:00",
    })),
  ]);
  await dropImportedTwins(ctx);
}

/** After an import that came first, works out the tables near the demo's again, as if it had come second. */
async function dropImportedTwins(ctx: Context): Promise<void> {
  const { rowCount } = await ctx.db.execute(sql`
    delete from locations imported using locations demo
    where demo.id = any(${sql.param(SITES.map(([name]) => stableId(name)))})
      and imported.id in (select location_id from import_links)
      and imported.lat between demo.lat - 0.002 and demo.lat + 0.002
      and imported.lng between demo.lng - 0.003 and demo.lng + 0.003`);
  if (rowCount) await importSources(ctx, [], () => {});
}
