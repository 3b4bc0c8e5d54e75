import { LeagueMembersScreen } from "../../../../components/leagues/LeagueMembersScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(LeagueMembersScreen);
