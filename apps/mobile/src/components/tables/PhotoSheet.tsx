import { useState, type ReactNode } from "react";
import { Image } from "expo-image";

import { Button } from "../Button";
import { Sheet } from "../Sheet";

const LANDSCAPE = 4 / 3;

interface Props {
  tableName: string;
  uri: string;
  /** Left out for a viewer who may not remove it. */
  onRemove?(): void;
  onClose(): void;
}

/** One photo of a table, enlarged. */
export function PhotoSheet({
  tableName,
  uri,
  onRemove,
  onClose,
}: Props): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(LANDSCAPE);
  return (
    <Sheet title={tableName} onClose={onClose}>
      {(closeThen) => (
        <>
          <Image
            source={uri}
            accessibilityLabel={`A photo of ${tableName}`}
            contentFit="contain"
            onLoad={({ source }) =>
              setAspectRatio(
                Math.max(1 / LANDSCAPE, source.width / source.height),
              )
            }
            style={{ aspectRatio }}
          />
          {onRemove && (
            <Button
              variant="destructive"
              label="Remove photo"
              needsServer
              onPress={() => closeThen(onRemove)}
            />
          )}
          <Button variant="secondary" label="Done" onPress={closeThen} />
        </>
      )}
    </Sheet>
  );
}
