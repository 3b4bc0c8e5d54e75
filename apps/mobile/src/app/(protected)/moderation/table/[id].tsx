import { TableReviewScreen } from "../../../../components/moderation/TableReviewScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(TableReviewScreen);
