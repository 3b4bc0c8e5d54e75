import { AddMembersScreen } from "../../../../components/groups/AddMembersScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(AddMembersScreen);
