import sharp from "sharp";

export function plainPng(background: string, side = 64) {
  return sharp({
    create: { width: side, height: side, channels: 3, background },
  })
    .png()
    .toBuffer();
}
