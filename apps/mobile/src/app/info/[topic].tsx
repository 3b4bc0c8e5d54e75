import { ArticleScreen } from "../../components/settings/ArticleScreen";
import { withParams } from "../../components/shell/with-params";

export default withParams(ArticleScreen);
