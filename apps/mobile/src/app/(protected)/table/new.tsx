import { withParams } from "../../../components/shell/with-params";
import { NewTableScreen } from "../../../components/tables/NewTableScreen";

export default withParams(NewTableScreen);
