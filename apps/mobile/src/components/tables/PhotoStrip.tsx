import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView } from "react-native";
import { Image } from "expo-image";

import { palette } from "@edgeball/ui";

import { useIsOnline } from "../../lib/runtime/connectivity";
import { CameraIcon } from "../icons";
import { Text } from "../Text";
import { Touch } from "../Touch";

const THUMBNAIL = { width: 192, height: 144, backgroundColor: palette.raised };

interface Props {
  photos: { uri: string; onPress(): void }[];
  /** Left out when no more photos fit. */
  onAdd?(): void;
  isAdding?: boolean;
}

export function PhotoStrip({ photos, onAdd, isAdding }: Props): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="grow gap-2 px-5"
    >
      {photos.map(({ uri, onPress }, index) => (
        <Touch
          key={uri}
          label={`Photo ${index + 1} of ${photos.length}`}
          onPress={onPress}
        >
          <Image source={uri} accessibilityLabel="" style={THUMBNAIL} />
        </Touch>
      ))}
      {onAdd && (
        <Touch
          label="Add a photo"
          disabled={isAdding || !isOnline}
          onPress={onAdd}
          className="min-h-20 min-w-28 grow items-center justify-center gap-1 border border-dashed border-outline px-3"
        >
          {isAdding ? (
            <ActivityIndicator aria-label="Uploading" color={palette.muted} />
          ) : (
            <CameraIcon size={24} color={palette.muted} />
          )}
          <Text size="sm" tone="muted">
            Add a photo
          </Text>
        </Touch>
      )}
    </ScrollView>
  );
}
