import type { Runtime } from "../runtime/create";

export function refreshUnread({
  api,
  queryClient,
}: Pick<Runtime, "api" | "queryClient">): void {
  for (const { key } of [api.chats.list, api.notifications.badges])
    void queryClient.invalidateQueries({ queryKey: key() });
}
