import { RequestScreen } from "../../../../components/requests/RequestScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(RequestScreen);
