import { PreviewScreen } from "../../../components/invites/PreviewScreen";
import { withParams } from "../../../components/shell/with-params";

export default withParams(PreviewScreen);
