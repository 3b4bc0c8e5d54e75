import sharp from "sharp";

export const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "orange" } });

export const aPortrait = async () =>
  new File([await picture(64, 64).png().toBuffer()], "me.png");
