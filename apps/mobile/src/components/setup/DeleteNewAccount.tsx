import type { ReactNode } from "react";
import { View } from "react-native";

import { useDeleteAccount } from "../../lib/auth/deletion";
import { useOverlays } from "../../lib/runtime/hooks";
import { LinkButton } from "../Button";

/** An account without a profile can't reach Settings. */
export function DeleteNewAccount(): ReactNode {
  const { confirm } = useOverlays();
  const deletion = useDeleteAccount();
  const ask = (): void =>
    confirm({
      title: "Delete your account?",
      text: "It holds only your e-mail address and sign-ins. They go at once.",
      label: "Delete for good",
      destructive: true,
      onConfirm: () => deletion.run(),
    });
  return (
    <View className="grow justify-end">
      <LinkButton label="Delete this account" tone="muted" onPress={ask} />
    </View>
  );
}
