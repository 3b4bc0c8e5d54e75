import { ChatScreen } from "../../../../components/chat/ChatScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(ChatScreen);
