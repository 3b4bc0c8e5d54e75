import { HeadToHeadScreen } from "../../../../components/leagues/HeadToHeadScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(HeadToHeadScreen);
