import { EditRequestScreen } from "../../../../components/requests/EditRequestScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(EditRequestScreen);
