export const matchSweeps = {};
