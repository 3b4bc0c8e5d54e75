import { withParams } from "../../../../components/shell/with-params";
import { TournamentScreen } from "../../../../components/tournaments/TournamentScreen";

export default withParams(TournamentScreen);
