import { withParams } from "../../../../components/shell/with-params";
import { TableScreen } from "../../../../components/tables/TableScreen";

export default withParams(TableScreen);
