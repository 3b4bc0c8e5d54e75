import { CorrectMatchScreen } from "../../../../components/matches/CorrectMatchScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(CorrectMatchScreen);
