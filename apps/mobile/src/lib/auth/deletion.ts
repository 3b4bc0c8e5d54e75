import { useAction, type Action } from "../action";
import { useRuntime } from "../runtime/hooks";

const DELETED = "Your account is deleted.";
const UNLINK_APPLE =
  "Apple may still list Edgeball. You can remove it in your Apple Account, under Sign in with Apple.";

export function useDeleteAccount(): Action<void> {
  const { api, session } = useRuntime();
  // Not in `onDone`, since the closed socket may end the session before the answer comes.
  return useAction(async () => {
    const { isStillLinkedToApple } = await api.me.remove.call();
    session.end();
    session.store.setState({
      notice: isStillLinkedToApple ? `${DELETED} ${UNLINK_APPLE}` : DELETED,
    });
  });
}
