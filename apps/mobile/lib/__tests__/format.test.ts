import { formatSize } from "../format";

test.each([
  [0, "0 B"],
  [1023, "1023 B"],
  [1536, "1.5 KB"],
  [1_048_575, "1 MB"],
  [314_572_800, "300 MB"],
  [7.25 * 2 ** 30, "7.3 GB"],
])("%d bytes are %s", (bytes, text) => {
  expect(formatSize(bytes)).toBe(text);
});
