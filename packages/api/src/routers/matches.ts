import {
  confirmMatch,
  correctMatch,
  disputeMatch,
  withdrawMatch,
} from "../services/matches/answer";
import { recordMatch } from "../services/matches/record";
import {
  listMatchesAgainst,
  listOpponents,
  listUnconfirmed,
  readCareer,
  readMatch,
} from "../services/matches/view";
import { player } from "./gates";

export const matchRoutes = {
  create: player.matches.create.handler(({ context, input }) =>
    recordMatch(context, input),
  ),
  get: player.matches.get.handler(({ context, input }) =>
    readMatch(context, input.id),
  ),
  confirm: player.matches.confirm.handler(({ context, input }) =>
    confirmMatch(context, input),
  ),
  dispute: player.matches.dispute.handler(({ context, input }) =>
    disputeMatch(context, input),
  ),
  correct: player.matches.correct.handler(({ context, input }) =>
    correctMatch(context, input),
  ),
  withdraw: player.matches.withdraw.handler(({ context, input }) =>
    withdrawMatch(context, input.id),
  ),
  unconfirmed: player.matches.unconfirmed.handler(({ context, input }) =>
    listUnconfirmed(context, input),
  ),
  against: player.matches.against.handler(({ context, input }) =>
    listMatchesAgainst(context, input),
  ),
  opponents: player.matches.opponents.handler(({ context, input }) =>
    listOpponents(context, input),
  ),
  career: player.matches.career.handler(({ context, input }) =>
    readCareer(context, input.id),
  ),
};
