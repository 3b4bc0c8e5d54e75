import { NewRequestScreen } from "../../../components/requests/NewRequestScreen";
import { withParams } from "../../../components/shell/with-params";

export default withParams(NewRequestScreen);
