import fc from "fast-check";
import { expect, it } from "vitest";

import { decodePcm, SAMPLE_BYTES } from "../pcm";

it.each([
  ["s16", (bytes, at) => bytes.readInt16LE(at) / 2 ** 15],
  ["s24", (bytes, at) => bytes.readIntLE(at, 3) / 2 ** 23],
  ["f32", (bytes, at) => bytes.readFloatLE(at)],
])("decodes %s of any length and alignment", (encoding, readSample) => {
  const size = SAMPLE_BYTES[encoding];
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 60, maxLength: 60 }),
      fc.nat(3),
      fc.nat(14),
      (noise, offset, length) => {
        const bytes = Buffer.from(noise).subarray(
          offset,
          offset + length * size,
        );
        expect([...decodePcm(bytes, encoding, new Float64Array(20))]).toEqual(
          Array.from({ length }, (_, index) => readSample(bytes, index * size)),
        );
      },
    ),
    { seed: 24 },
  );
});
