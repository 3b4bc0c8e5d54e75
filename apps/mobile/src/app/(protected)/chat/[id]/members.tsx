import { MembersScreen } from "../../../../components/groups/MembersScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(MembersScreen);
