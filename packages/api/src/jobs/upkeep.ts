import { clearExpiredSignIns, clearOldRecords } from "../services/upkeep";

export const upkeepSweeps = { clearExpiredSignIns, clearOldRecords };
