export const palette = {
  page: "#121110",
  card: "#1c1a18",
  raised: "#292623",
  hairline: "#2c2926",
  edge: "#403c38",
  outline: "#6f6b66",
  ink: "#f5f3f0",
  muted: "#a6a29d",
  accent: "#ff7a1f",
  "accent-tint": "#2b1d13",
  "accent-edge": "#5c3315",
  blue: "#6cb2ff",
  "blue-tint": "#1f2a36",
  green: "#4ade80",
  "green-tint": "#1d3023",
  red: "#f87171",
  "red-tint": "#33201e",
  amber: "#fbbf24",
  "amber-tint": "#332a16",
} as const;

export type ColorName = keyof typeof palette;

export const avatarTints = [
  "#3b2f50",
  "#213a52",
  "#4d3320",
  "#4d2530",
  "#21423b",
  "#2b3350",
  "#3d4020",
] as const;

export const fonts = {
  plex: "IBMPlexSans_400Regular",
  "plex-medium": "IBMPlexSans_500Medium",
} as const;

/** Font size and line height, in points. */
export const typeScale = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 26],
  xl: [20, 24],
  title: [28, 32],
  display: [36, 44],
} as const;

export const GUTTER = 20;

/** The one shadow, for what floats over a list. */
export const FLOATING = { boxShadow: "0 4px 24px 4px #000000b3" } as const;
