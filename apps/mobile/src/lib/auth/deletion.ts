import { useAction, type Action } from "../action";
import { useRuntime } from "../runtime/hooks";

const DELETED = "Your account is deleted.";
const UNLINK_APPLE =
  "Apple may still list Edgeball. You can remove it in your Apple Account, under Sign in with Apple.";

export function useDeleteAccount(): Action<void> {
  const { api, session } = useRuntime();
  return useAction(() => api.me.remove.call(), {
    onDone({ isStillLinkedToApple }) {
      session.end();
      // The closed socket may have ended the session first, with a notice of its own.
      session.store.setState({
        notice: isStillLinkedToApple ? `${DELETED} ${UNLINK_APPLE}` : DELETED,
      });
    },
  });
}
