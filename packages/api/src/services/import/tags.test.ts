import { expect, test } from "vitest";

import { toMapObject, type MapObject } from "./map-object";
import { parkName } from "./place-tags";
import { toTable } from "./table-tags";

const geometry = { type: "Point", coordinates: [13.4, 52.5, 34] };
const read = (feature: object) =>
  toMapObject({ geometry, ...feature }, 1) as MapObject;

test.for([
  [{ id: "way/21" }, "w21"],
  [{ id: "w21" }, "w21"],
  [{ id: "a42" }, "w21"],
  [{ id: "a43" }, "r21"],
  [{ properties: { "@id": "way/21" } }, "w21"],
  [{ id: 7, properties: { "@type": "way", "@id": 21 } }, "w21"],
  [{ properties: { type: "way", id: 21 } }, "w21"],
  [{ properties: { osm_id: null, osm_way_id: "21" } }, "w21"],
  [{ properties: { osm_id: "21" } }, "n21"],
  [{ id: 7, properties: null }, "at/52.500000,13.400000"],
] as const)("%j has the id %s", ([feature, id]) => {
  expect(read(feature).id).toBe(id);
});

test.for([
  [{ sport: "basketball; Table_Tennis " }, { isPublic: null }],
  [{ sport: null, tags: { sport: "table_tennis", lit: "yes" } }, { lit: true }],
  [{ access: "Customers" }, { isPublic: false }],
  [
    { access: "key", fee: "yes" },
    { accessNote: "There is a fee. Access: key." },
  ],
  [
    { lit: false, covered: "roof" },
    { lit: false, covered: true },
  ],
  [{ leisure: "sports_hall" }, { isIndoor: true }],
  [{ capacity: 2 }, { capacity: 2 }],
  [{ capacity: "0" }, { capacity: null }],
  [{ capacity: "800" }, { capacity: null }],
  [{ name: "Table de ping-pong" }, { name: null }],
  [{ name: "Теннисный стол" }, { name: null }],
  [{ name: "乒乓球场" }, { name: null }],
  [{ name: "Stolberg" }, { name: "Stolberg" }],
  [{ name: " Cafe\u0301\0\n Pong " }, { name: "Café Pong" }],
] as const)("the tags %j mean %j", ([tags, facts]) => {
  const properties = { sport: "table_tennis", ...tags };
  expect(toTable(read({ properties }))).toMatchObject(facts);
});

test.for([
  ["Möwenpark, Spiel Bolz", "Möwenpark"],
  ["Uferallee/ Möwenpark AT GA", "Möwenpark"],
  ["Möwenwiese-Spielplatz III", "Möwenwiese"],
  ["Anna-Netz-Platz", "Anna-Netz-Platz"],
  ["Spielplatz am Netz", "Spielplatz am Netz"],
  ["Square Henri IV", "Square Henri IV"],
  ["Spielplatz", ""],
] as const)("%j is a piece of %j", ([mapped, name]) => {
  expect(parkName(mapped)).toBe(name);
});
