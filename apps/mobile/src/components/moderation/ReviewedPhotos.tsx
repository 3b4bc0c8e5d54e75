import { useState, type ReactNode } from "react";
import { Image } from "expo-image";

import { useDecision } from "../../lib/moderation/decisions";
import { useDevice } from "../../lib/runtime/hooks";
import { Button, LinkButton } from "../Button";
import { Section } from "../Section";
import { Sheet } from "../Sheet";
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
        <Sheet title={name} onClose={() => setEnlarged(undefined)}>
          {(closeThen) => (
            <>
              <Image
                source={uriOf(enlarged)}
                accessibilityLabel={`A photo of ${name}`}
                contentFit="contain"
                style={{ aspectRatio: 1 }}
              />
              <Button
                variant="destructive"
                label="Remove photo"
                needsServer
                onPress={() => closeThen(remove(enlarged.id).onPress)}
              />
              <LinkButton label="Done" onPress={closeThen} />
            </>
          )}
        </Sheet>
      )}
    </Section>
  );
}
