import { PlayerReviewScreen } from "../../../../../components/moderation/PlayerReviewScreen";
import { withParams } from "../../../../../components/shell/with-params";

export default withParams(PlayerReviewScreen);
