import { SuspendScreen } from "../../../../../components/moderation/SuspendScreen";
import { withParams } from "../../../../../components/shell/with-params";

export default withParams(SuspendScreen);
