import { LeagueScreen } from "../../../../components/leagues/LeagueScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(LeagueScreen);
