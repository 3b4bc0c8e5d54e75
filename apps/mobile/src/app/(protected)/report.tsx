import { ReportScreen } from "../../components/people/ReportScreen";
import { withParams } from "../../components/shell/with-params";

export default withParams(ReportScreen);
