import { useState, type ReactNode } from "react";

import { useAction } from "../../lib/action";
import { useChat } from "../../lib/chat/hooks";
import { useLeave } from "../../lib/leave-guard";
import { useApi } from "../../lib/runtime/hooks";
import { FriendChecklist } from "../people/FriendChecklist";
import { DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";

export function AddMembersScreen({ id }: { id: string }): ReactNode {
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const leave = useLeave();
  const add = useAction(useApi().chats.addMembers.call, {
    refresh: ["chats"],
    onDone: () => leave(),
  });
  return (
    <DetailScreen title="Add friends">
      <Loaded query={useChat(id)} skeleton={{}}>
        {({ members }) => (
          <FriendChecklist
            value={memberIds}
            exceptIds={members.map((member) => member.id)}
            onChange={setMemberIds}
          />
        )}
      </Loaded>
      <Footer
        label="Add to group"
        needsServer
        disabled={memberIds.length === 0}
        busy={add.isBusy}
        onPress={() => add.run({ id, memberIds })}
      />
    </DetailScreen>
  );
}
