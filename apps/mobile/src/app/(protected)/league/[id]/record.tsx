import { LeagueRecordScreen } from "../../../../components/leagues/LeagueRecordScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(LeagueRecordScreen);
