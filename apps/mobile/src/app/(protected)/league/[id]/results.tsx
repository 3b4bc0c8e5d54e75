import { LeagueResultsScreen } from "../../../../components/leagues/LeagueResultsScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(LeagueResultsScreen);
