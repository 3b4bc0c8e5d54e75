import { useState, type ReactNode } from "react";

import { useDecision } from "../../lib/moderation/decisions";
import { useDevice } from "../../lib/runtime/hooks";
import { Section } from "../Section";
import { PhotoSheet } from "../tables/PhotoSheet";
import { PhotoStrip } from "../tables/PhotoStrip";

interface Photo {
  id: string;
  url: string;
}

export function ReviewedPhotos({
  name,
  photos,
}: {
  name: string;
  photos: Photo[];
}): ReactNode {
  const { serverUrl } = useDevice();
  const [enlarged, setEnlarged] = useState<Photo>();
  const remove = useDecision("removePhoto");
  const uriOf = ({ url }: Photo): string => new URL(url, serverUrl).href;
  if (photos.length === 0) return null;

  return (
    <Section label="Photos" aside="Open one to remove it">
      <PhotoStrip
        photos={photos.map((photo) => ({
          uri: uriOf(photo),
          onPress: () => setEnlarged(photo),
        }))}
      />
      {enlarged && (
        <PhotoSheet
          tableName={name}
          uri={uriOf(enlarged)}
          onRemove={() => remove(enlarged.id).onPress()}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </Section>
  );
}
