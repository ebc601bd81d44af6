import sharp from "sharp";
import { Agent, request, type Dispatcher } from "undici";
import { array, object, string } from "yup";

import { CONCEPTS_PER_JOB } from "@mixver/contract/art";

import { CoverArtError } from "./coverArtist";
import { COVER_PIXELS } from "./render";

export const IMAGE_SERVER_LIMITS = {
  timeMs: 180_000,
  answerBytes: 64 * 1024 * 1024,
  imagePixels: 6000 * 6000,
};

interface Connection {
  dispatcher: Dispatcher;
  signal: AbortSignal;
}

const entrySchema = object({
  b64_json: string().nullable(),
  url: string().nullable(),
});
const answerSchema = object({ data: array(entrySchema).min(1).required() });
const IMAGE_FORMATS = ["png", "jpeg", "webp"];

/** Calls the operator's server with the common `/v1/images/generations`. */
export async function askImageServer(
  address: string,
  prompt: string,
  limits = IMAGE_SERVER_LIMITS,
): Promise<Buffer[]> {
  const endpoint = endpointOf(address);
  const connection = {
    dispatcher: new Agent({ maxResponseSize: limits.answerBytes }),
    signal: AbortSignal.timeout(limits.timeMs),
  };
  const masters: Buffer[] = [];
  try {
    // Some servers make one image, however many they are asked for.
    while (masters.length < CONCEPTS_PER_JOB) {
      const n = CONCEPTS_PER_JOB - masters.length;
      const order = {
        prompt,
        n,
        size: "1024x1024",
        response_format: "b64_json",
      };
      const answer = await call(connection, endpoint, order);
      const { data } = await answerSchema.validate(await answer.json());
      for (const { b64_json: encoded, url } of data.slice(0, n)) {
        const bytes =
          url && !encoded
            ? await download(connection, url, endpoint)
            : Buffer.from(encoded ?? "", "base64");
        masters.push(await toMaster(bytes, limits.imagePixels));
      }
    }
    return masters;
  } catch (cause) {
    if (cause instanceof CoverArtError) throw cause;
    const fault = connection.signal.aborted
      ? "took too long"
      : "gave no usable answer";
    throw new CoverArtError(`The image server ${fault}.`, { cause });
  } finally {
    await connection.dispatcher.destroy();
  }
}

/** The setting may name the server, its `/v1`, or the whole path. */
function endpointOf(address: string): URL {
  const url = new URL(address);
  url.pathname = url.pathname.replace(
    /(\/v1(\/images\/generations)?)?\/*$/,
    "/v1/images/generations",
  );
  return url;
}

async function call(
  connection: Connection,
  url: URL,
  json?: object,
): Promise<Dispatcher.ResponseData["body"]> {
  const { statusCode, body } = await request(url, {
    ...connection,
    ...(json && {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(json),
    }),
  });
  if (statusCode === 200) return body;
  await body.dump();
  throw new CoverArtError(`The image server answered ${statusCode}.`);
}

async function download(
  connection: Connection,
  link: string,
  endpoint: URL,
): Promise<Buffer> {
  const url = new URL(link, endpoint);
  if (url.origin !== endpoint.origin) {
    throw new CoverArtError("The image server linked to another host.");
  }
  return Buffer.from(await (await call(connection, url)).arrayBuffer());
}

async function toMaster(bytes: Buffer, maxPixels: number): Promise<Buffer> {
  const image = sharp(bytes, { limitInputPixels: maxPixels });
  const { format, width, height } = await image.metadata();
  if (!IMAGE_FORMATS.includes(format)) {
    throw new CoverArtError("The image server sent no PNG, JPEG or WebP.");
  }
  const side = Math.min(width, height, COVER_PIXELS.applied);
  return image.resize(side, side).jpeg({ quality: 95 }).toBuffer();
}
