import { useState, type ReactNode } from "react";

import type { TableDetail, TablePhoto } from "@edgeball/contract/locations";
import { MAX_TABLE_PHOTOS } from "@edgeball/rules/tables";

import { useAction } from "../../lib/action";
import { usePhotoPicker, type PickedPhoto } from "../../lib/photos";
import { useApi, useDevice, useOverlays } from "../../lib/runtime/hooks";
import { PhotoSheet } from "./PhotoSheet";
import { PhotoStrip } from "./PhotoStrip";

export function TablePhotos({ table }: { table: TableDetail }): ReactNode {
  const { id, name, photos } = table;
  const { locations } = useApi();
  const { serverUrl } = useDevice();
  const { confirm } = useOverlays();
  const [enlarged, setEnlarged] = useState<TablePhoto>();

  const upload = useAction(
    ({ file }: PickedPhoto, options) =>
      locations.addPhoto.call({ id, file }, options),
    { refresh: ["locations"] },
  );
  const remove = useAction(locations.removePhoto.call, {
    refresh: ["locations"],
  });
  const pick = usePhotoPicker(upload.run);
  const uriOf = ({ url }: TablePhoto): string => new URL(url, serverUrl).href;
  const askToRemove = (photoId: string): void =>
    confirm({
      title: "Remove your photo?",
      text: "It is deleted for everyone.",
      label: "Remove",
      destructive: true,
      onConfirm: () => remove.run({ id, photoId }),
    });

  return (
    <>
      <PhotoStrip
        photos={photos.map((photo) => ({
          uri: uriOf(photo),
          onPress: () => setEnlarged(photo),
        }))}
        onAdd={photos.length < MAX_TABLE_PHOTOS ? pick : undefined}
        isAdding={upload.isBusy}
      />
      {enlarged && (
        <PhotoSheet
          tableName={name}
          uri={uriOf(enlarged)}
          onRemove={
            enlarged.isMine ? () => askToRemove(enlarged.id) : undefined
          }
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </>
  );
}
