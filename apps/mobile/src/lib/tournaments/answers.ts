export const TOURNAMENT_ANSWERS = {};
