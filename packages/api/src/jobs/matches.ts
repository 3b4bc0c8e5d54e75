import {
  remindOfResults,
  settleOverdueResults,
  voidAbandonedDisputes,
} from "../services/matches/deadlines";

export const matchSweeps = {
  settleOverdueResults,
  voidAbandonedDisputes,
  remindOfResults,
};
