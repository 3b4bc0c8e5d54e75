import { EditLeagueScreen } from "../../../../components/leagues/EditLeagueScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(EditLeagueScreen);
