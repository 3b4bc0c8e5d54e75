import type { ReactNode } from "react";
import { View } from "react-native";

import { usePhotoPicker, type PickedPhoto } from "../../lib/photos";
import { Avatar, IconAvatar } from "../Avatar";
import { Button, LinkButton } from "../Button";
import { CameraIcon, UserIcon } from "../icons";
import { Text } from "../Text";

interface Props {
  photoUrl: string | null;
  onChange(photo: PickedPhoto | null): void;
}

export function PhotoField({ photoUrl, onChange }: Props): ReactNode {
  const pick = usePhotoPicker(onChange, "portrait");
  return (
    <View className="flex-row items-center gap-5">
      {photoUrl ? (
        <Avatar player={{ id: "", displayName: "", photoUrl }} size={96} />
      ) : (
        <IconAvatar icon={UserIcon} size={96} />
      )}
      <View className="flex-1 gap-2">
        <Button
          label={photoUrl ? "Change photo" : "Add a photo"}
          icon={CameraIcon}
          variant="secondary"
          onPress={pick}
        />
        {photoUrl ? (
          <LinkButton label="Remove photo" onPress={() => onChange(null)} />
        ) : (
          <Text size="xs" tone="muted">
            Optional. It helps your partner spot you at the table.
          </Text>
        )}
      </View>
    </View>
  );
}
