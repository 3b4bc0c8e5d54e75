import { KM_PER_DEGREE } from "@edgeball/rules/geo";

export const KREUZBERG = { id: "2884161", lat: 52.49973, lng: 13.40338 };
export const NEUKOELLN = { id: "2864695", lat: 52.47719, lng: 13.43126 };
export const POTSDAM = { id: "2852458", lat: 52.39886, lng: 13.06566 };
export const MUNICH = { id: "2867714", lat: 48.13743, lng: 11.57549 };
export const LONDON = { id: "2643743", lat: 51.50853, lng: -0.12574 };

export const northOf = (point, km) => ({
  lat: point.lat + km / KM_PER_DEGREE,
  lng: point.lng,
});
