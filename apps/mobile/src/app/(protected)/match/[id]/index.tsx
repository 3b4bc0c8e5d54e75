import { MatchScreen } from "../../../../components/matches/MatchScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(MatchScreen);
