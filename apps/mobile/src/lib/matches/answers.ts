export const RESULT_ANSWERS = {};
