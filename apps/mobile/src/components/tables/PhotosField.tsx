import type { ReactNode } from "react";
import { randomUUID } from "expo-crypto";

import { usePhotoPicker } from "../../lib/photos";
import { useOverlays } from "../../lib/runtime/hooks";
import type { DraftPhoto } from "../../lib/tables/draft";
import { TrashIcon } from "../icons";
import { Section } from "../Section";
import { PhotoStrip } from "./PhotoStrip";

interface Props {
  value: DraftPhoto[];
  max: number;
  onChange(change: (photos: DraftPhoto[]) => DraftPhoto[]): void;
}

export function PhotosField({ value, max, onChange }: Props): ReactNode {
  const { menu } = useOverlays();
  const pick = usePhotoPicker((picked) => {
    const photo = { ...picked, key: randomUUID() };
    onChange((photos) => [...photos, photo]);
  });
  const offerRemoval = (photo: DraftPhoto): void =>
    menu("Photo", [
      {
        label: "Remove photo",
        icon: TrashIcon,
        destructive: true,
        onPress: () =>
          onChange((photos) => photos.filter((each) => each !== photo)),
      },
    ]);

  if (max <= 0) return null;
  return (
    <Section
      label="Photos (optional)"
      hint="We remove the position and other hidden data from photos."
    >
      <PhotoStrip
        photos={value.map((photo) => ({
          uri: photo.uri,
          onPress: () => offerRemoval(photo),
        }))}
        onAdd={value.length < max ? pick : undefined}
      />
    </Section>
  );
}
