import sharp from "sharp";

export function plainPicture(width = 16, height = width) {
  return sharp({ create: { width, height, channels: 3, background: "red" } });
}
