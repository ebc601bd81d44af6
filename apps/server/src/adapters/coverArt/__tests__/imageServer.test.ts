import sharp from "sharp";
import { expect, it } from "vitest";

import { CoverArtError } from "../coverArtist";
import { askImageServer, IMAGE_SERVER_LIMITS } from "../imageServer";
import { answerWith, picture, useImageServer } from "./imageServerStandIn";

const server = await useImageServer();
const other = await useImageServer();
const png = await picture();
const ask = (limits = {}) =>
  askImageServer(server.url, "a red square", {
    ...IMAGE_SERVER_LIMITS,
    ...limits,
  });

it.each(["", "/", "/v1", "/v1/", "/v1/images/generations"])(
  "sends the common request to an address ending in “%s”",
  async (ending) => {
    expect(
      await askImageServer(`${server.url}/ai${ending}`, "rain"),
    ).toHaveLength(4);
    expect(server.requests).toEqual([
      {
        path: "/ai/v1/images/generations",
        body: {
          prompt: "rain",
          n: 4,
          size: "1024x1024",
          response_format: "b64_json",
        },
      },
    ]);
  },
);

it("asks again until it has four, and crops them square", async () => {
  server.answer = async () => answerWith([await picture(90, 60)]);
  const masters = await ask();
  expect(server.requests.map(({ body }) => body.n)).toEqual([4, 3, 2, 1]);
  expect(await sharp(masters[3]).metadata()).toMatchObject({
    format: "jpeg",
    width: 60,
    height: 60,
  });
});

it("follows links to the same server, and to no other", async () => {
  const linking = (url) => (body) =>
    body ? { data: Array(4).fill({ url }) } : png;
  server.answer = linking("/out/1.png");
  expect(await ask()).toHaveLength(4);
  server.answer = linking(`${other.url}/1.png`);
  await expect(ask()).rejects.toThrow("another host");
  expect(other.requests).toEqual([]);
});

it.each([
  [
    "an error",
    (_body, response) => void (response.statusCode = 500),
    "answered 500",
  ],
  ["a web page", () => Buffer.from("<html>"), "no usable answer"],
  ["no images", () => ({ data: [] }), "no usable answer"],
  [
    "a broken image",
    () => answerWith([png.subarray(0, 60)]),
    "no usable answer",
  ],
  [
    "an SVG",
    () =>
      answerWith([
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
      ]),
    "no PNG",
  ],
])("says so when the answer is %s", async (_name, answer, message) => {
  server.answer = answer;
  const error = await ask().catch((error) => error);
  expect(error).toBeInstanceOf(CoverArtError);
  expect(error.message).toContain(message);
});

it("holds to its limits of bytes, pixels and time", async () => {
  const answerBytes = JSON.stringify(answerWith(Array(4).fill(png))).length;
  expect(await ask({ answerBytes, imagePixels: 64 * 64 })).toHaveLength(4);
  await expect(ask({ answerBytes: answerBytes - 1 })).rejects.toThrow(
    CoverArtError,
  );
  await expect(ask({ imagePixels: 64 * 64 - 1 })).rejects.toThrow(
    CoverArtError,
  );
  server.answer = () => new Promise(() => {});
  await expect(ask({ timeMs: 20 })).rejects.toThrow("took too long");
});
