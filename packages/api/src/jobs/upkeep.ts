export const upkeepSweeps = {};
