import { ProposeScreen } from "../../../../components/games/ProposeScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(ProposeScreen);
