import type { ReactNode } from "react";
import { Image } from "expo-image";

import { Button, LinkButton } from "../Button";
import { Sheet } from "../Sheet";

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
  return (
    <Sheet title={tableName} onClose={onClose}>
      {(closeThen) => (
        <>
          <Image
            source={uri}
            accessibilityLabel={`A photo of ${tableName}`}
            contentFit="contain"
            style={{ aspectRatio: 1 }}
          />
          {onRemove && (
            <Button
              variant="destructive"
              label="Remove photo"
              needsServer
              onPress={() => closeThen(onRemove)}
            />
          )}
          <LinkButton label="Done" onPress={closeThen} />
        </>
      )}
    </Sheet>
  );
}
