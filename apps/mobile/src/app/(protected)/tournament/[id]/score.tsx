import { withParams } from "../../../../components/shell/with-params";
import { FixtureScoreScreen } from "../../../../components/tournaments/FixtureScoreScreen";

export default withParams(FixtureScoreScreen);
