import { RenameGroupScreen } from "../../../../components/groups/RenameGroupScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(RenameGroupScreen);
