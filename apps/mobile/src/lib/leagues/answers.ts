export const LEAGUE_ANSWERS = {};
