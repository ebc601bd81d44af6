import pLimit from "p-limit";

import { ARTWORK_LIMITS } from "@mixver/contract/projects";

import { AppError } from "../errors";

interface ArtworkImages {
  full: Buffer;
  thumbnail: Buffer;
}

const FORMATS = ["jpeg", "png", "webp", "gif", "tiff", "heif"];
const TIME_LIMIT = { seconds: 20 };
const oneAtATime = pLimit(1);

function unreadable(cause?: unknown): AppError {
  return new AppError(
    "unsupported_format",
    "That picture could not be read. Use a JPEG, PNG, WebP, AVIF, GIF or TIFF file.",
    { cause },
  );
}

function refuse(cause: unknown): never {
  throw unreadable(cause);
}

/** Upright sRGB JPEGs with no metadata, from a picture's bytes or its path. */
export async function renderArtwork(
  source: Buffer | string,
): Promise<ArtworkImages> {
  const { default: sharp } = await import("sharp");
  // The cache would hold decoded pixels, and the source file, after we are done.
  sharp.cache(false);
  const { side, thumbnailSide, photoPixels, otherPixels } = ARTWORK_LIMITS;
  const picture = sharp(source, { limitInputPixels: false, failOn: "error" });

  // Only the header has been read so far.
  const { format, width, height, isProgressive } = await picture
    .metadata()
    .catch(refuse);
  if (!FORMATS.includes(format)) throw unreadable();
  const maxPixels =
    format === "jpeg" && !isProgressive ? photoPixels : otherPixels;
  if (width * height > maxPixels) {
    throw new AppError(
      "too_large",
      `That picture is ${width} × ${height}; the limit is ${maxPixels / 1e6} megapixels.`,
    );
  }

  return oneAtATime(async () => {
    const full = await picture
      .timeout(TIME_LIMIT)
      .autoOrient()
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .flatten()
      .jpeg({ quality: 90, chromaSubsampling: "4:4:4" })
      .toBuffer()
      .catch(refuse);
    const thumbnail = await sharp(full)
      .resize(thumbnailSide, thumbnailSide)
      .jpeg({ quality: 82 })
      .toBuffer();
    return { full, thumbnail };
  });
}
