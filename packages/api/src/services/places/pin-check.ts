import type { PinCheck } from "@edgeball/contract/places";
import { distanceKm, type Point } from "@edgeball/rules/geo";
import { kmToOutline } from "@edgeball/rules/outlines";
import { ADDRESS_REACH_METRES } from "@edgeball/rules/tables";

import type { Context } from "../../context";
import { found } from "../../lib/found";
import {
  hasStreetData,
  selectHouse,
  selectKmToStreet,
  selectLandmark,
  selectOutlines,
} from "../../repositories/landmarks";
import { selectPlace, type PlaceRow } from "../../repositories/places";
import { NUMBER_MARK } from "./search";

const TOWN_REACH_METRES = 10_000;
const STREET_DATA_KM = 5;

const toMetres = (km: number): number => Math.round(km * 1000);

const lengthInWords = (metres: number): string =>
  metres < 1000 ? `${metres} m` : `${Math.ceil(metres / 100) / 10} km`;

const tooFar = (name: string, metres: number, reach: number): PinCheck => ({
  metres,
  verdict: "too_far",
  message: `The pin is ${lengthInWords(metres)} from ${name}. It must be within ${lengthInWords(reach)}.`,
});

function judge(name: string, km: number): PinCheck {
  const metres = toMetres(km);
  if (metres > ADDRESS_REACH_METRES)
    return tooFar(name, metres, ADDRESS_REACH_METRES);
  const where = metres === 0 ? "at" : `${lengthInWords(metres)} from`;
  return { metres, verdict: "near", message: `The pin is ${where} ${name}.` };
}

async function checkAgainstArea(
  ctx: Context,
  area: PlaceRow,
  pin: Point,
): Promise<PinCheck> {
  const metres = toMetres(distanceKm(area, pin));
  if (await hasStreetData(ctx.db, { ...pin, radiusKm: STREET_DATA_KM })) {
    return {
      metres,
      verdict: "too_far",
      message: `${area.name} is a whole area. Search for an address, street or park within ${ADDRESS_REACH_METRES} m of the table.`,
    };
  }
  if (metres > TOWN_REACH_METRES)
    return tooFar(area.name, metres, TOWN_REACH_METRES);
  return {
    metres,
    verdict: "unchecked",
    message: `We have no streets for ${area.name} yet, so the table will be marked “address unchecked”.`,
  };
}

/** Measures to the address, to the street's nearest address, or to the park's outline. */
export async function checkPin(
  ctx: Context,
  placeId: string,
  pin: Point,
): Promise<PinCheck> {
  const [id = "", numberKey] = placeId.split(NUMBER_MARK);
  const landmark = await selectLandmark(ctx.db, id);
  if (!landmark) {
    const area = found(await selectPlace(ctx.db, placeId), "place");
    return checkAgainstArea(ctx, area, pin);
  }
  if (numberKey !== undefined) {
    const house = found(await selectHouse(ctx.db, id, numberKey), "place");
    return judge(`${landmark.name} ${house.number}`, distanceKm(house, pin));
  }
  if (landmark.kind === "street")
    return judge(landmark.name, await selectKmToStreet(ctx.db, id, pin));

  const outlines = await selectOutlines(ctx.db, id);
  return judge(
    landmark.name,
    Math.min(...outlines.map((outline) => kmToOutline(pin, outline))),
  );
}
