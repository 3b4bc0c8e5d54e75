import { RecordMatchScreen } from "../../../components/matches/RecordMatchScreen";
import { withParams } from "../../../components/shell/with-params";

export default withParams(RecordMatchScreen);
