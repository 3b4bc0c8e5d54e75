import { withParams } from "../../../../components/shell/with-params";
import { EditTableScreen } from "../../../../components/tables/EditTableScreen";

export default withParams(EditTableScreen);
