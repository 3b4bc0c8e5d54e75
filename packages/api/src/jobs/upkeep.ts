import { resumeErasures } from "../services/deletion/erase";
import { clearExpiredSignIns, clearOldRecords } from "../services/upkeep";

export const upkeepSweeps = {
  clearExpiredSignIns,
  clearOldRecords,
  resumeErasures,
};
