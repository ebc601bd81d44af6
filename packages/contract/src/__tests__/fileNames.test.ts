import fc from "fast-check";
import { expect, it } from "vitest";

import { downloadName, portableName } from "../fileNames";

it("leaves a name as it went in", () => {
  const name = "SHYWOŁVE #2 100% (vox+1.5) 夜.WAV";
  expect(downloadName(name)).toBe(name);
  expect(portableName(name)).toBe(name);
  expect(downloadName('12" mix.wav')).toBe('12" mix.wav');
});

it("makes any name one that unpacks everywhere, with its extension", () => {
  const stem = fc.string({ unit: "binary", maxLength: 250, size: "max" });
  fc.assert(
    fc.property(stem, (typed) => {
      const name = portableName(`v1 ../\\"${typed}.wav`);
      expect(name).toMatch(/^v1 [^/\\:*?"<>|\p{Cc}]*\.wav$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(Buffer.from(name).toString()).toBe(name);
    }),
    { seed: 3 },
  );
});
