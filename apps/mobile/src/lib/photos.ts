import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { useOverlays } from "./runtime/hooks";

/** In pixels. The server keeps a portrait as a square of 512. */
const LONGEST_SIDES = { scene: 1600, portrait: 1024 };

type Subject = keyof typeof LONGEST_SIDES;

export interface PickedPhoto {
  uri: string;
  file: File;
}

async function pickPhoto(subject: Subject): Promise<PickedPhoto | null> {
  const [asset] =
    (await launchImageLibraryAsync({ mediaTypes: "images" })).assets ?? [];
  if (!asset) return null;

  // Always re-encoded, since the library can hand over HEIC under a .jpg name.
  const scale = Math.min(
    1,
    LONGEST_SIDES[subject] / Math.max(asset.width, asset.height),
  );
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: Math.round(asset.width * scale) })
    .renderAsync();
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.9,
  });
  // A form sends a blob as a file.
  return { uri, file: (await (await fetch(uri)).blob()) as File };
}

/** Gives the function that opens the photo library. */
export function usePhotoPicker(
  onPick: (photo: PickedPhoto) => void,
  subject: Subject = "scene",
): () => void {
  const { toast } = useOverlays();
  return () =>
    pickPhoto(subject).then(
      (photo) => photo && onPick(photo),
      () =>
        toast({
          text: "That photo can't be opened. Choose another.",
          tone: "problem",
        }),
    );
}
