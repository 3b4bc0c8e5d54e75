import type { ReactNode } from "react";
import { View } from "react-native";
import { setStringAsync } from "expo-clipboard";
import QRCode from "react-native-qrcode-svg";

import { sharedLink } from "@edgeball/contract/links";
import { codeText } from "@edgeball/rules/invites";
import { palette } from "@edgeball/ui";

import { useDevice, useOverlays } from "../../lib/runtime/hooks";
import { Button } from "../Button";
import { Card } from "../Card";
import { CopyIcon, ShareNetworkIcon } from "../icons";
import { Text } from "../Text";

export function CodeCard({
  name,
  code,
}: {
  name: string;
  code: string;
}): ReactNode {
  const device = useDevice();
  const { toast } = useOverlays();
  const link = sharedLink(device.serverUrl, "invite", code);

  async function copy(): Promise<void> {
    await setStringAsync(codeText(code));
    toast({ text: "Code copied." });
  }

  return (
    <Card className="items-center gap-4">
      <View className="items-center gap-1">
        <Text size="sm" tone="muted" className="text-center">
          {name}
        </Text>
        <Text
          size="title"
          medium
          selectable
          maxFontSizeMultiplier={1.15}
          style={{ letterSpacing: 4 }}
        >
          {codeText(code)}
        </Text>
      </View>
      <View accessible role="img" aria-label="QR code of the invite link">
        <QRCode value={link} size={168} quietZone={20} color={palette.page} />
      </View>
      <Text size="xs" tone="muted" className="text-center">
        Players scan it, or enter the code under Events.
      </Text>
      <View className="flex-row gap-2.5 self-stretch">
        <Button
          label="Copy"
          icon={CopyIcon}
          variant="secondary"
          className="flex-1"
          onPress={copy}
        />
        <Button
          label="Share"
          icon={ShareNetworkIcon}
          variant="secondary"
          className="flex-1"
          onPress={() =>
            device.share(
              `Join “${name}” on Edgeball with the code ${codeText(code)}: ${link}`,
            )
          }
        />
      </View>
    </Card>
  );
}
