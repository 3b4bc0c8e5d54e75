import { InviteScreen } from "../../../../components/invites/InviteScreen";
import { withParams } from "../../../../components/shell/with-params";

export default withParams(({ id }: { id: string }) => (
  <InviteScreen kind="tournament" id={id} />
));
