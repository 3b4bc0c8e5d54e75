import { withParams } from "../../../../components/shell/with-params";
import { PostponeScreen } from "../../../../components/tournaments/PostponeScreen";

export default withParams(PostponeScreen);
