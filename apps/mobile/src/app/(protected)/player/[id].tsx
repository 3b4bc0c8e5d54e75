import { PlayerScreen } from "../../../components/profile/PlayerScreen";
import { withParams } from "../../../components/shell/with-params";

export default withParams(PlayerScreen);
