import type { Article } from "@edgeball/contract/about";

export const dataCredits = (): Article => ({
  lead: "Edgeball's map is the work of its players, and of people who share theirs.",
  sections: [
    {
      heading: "Tables, addresses and parks",
      paragraphs: [
        "Imported tables, addresses and parks are © OpenStreetMap contributors, under the Open Database License.",
      ],
      link: {
        label: "openstreetmap.org/copyright",
        url: "https://www.openstreetmap.org/copyright",
      },
    },
    {
      heading: "Towns and neighbourhoods",
      paragraphs: [
        "Place names come from GeoNames, under Creative Commons Attribution 4.0. We have grouped neighbourhoods into cities.",
      ],
      link: { label: "geonames.org", url: "https://www.geonames.org" },
    },
    {
      heading: "Map, type and icons",
      paragraphs: [
        "Google Maps draws the map. The typeface is IBM Plex Sans, under the SIL Open Font License. The icons are Phosphor, under the MIT License.",
      ],
    },
  ],
});
