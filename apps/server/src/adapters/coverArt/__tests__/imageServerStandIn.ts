import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import sharp from "sharp";
import { afterAll, beforeEach } from "vitest";

export const picture = (width = 64, height = width) =>
  sharp({ create: { width, height, channels: 3, background: "#c00" } })
    .png()
    .toBuffer();

export const answerWith = (pictures) => ({
  created: 0,
  data: pictures.map((bytes) => ({ b64_json: bytes.toString("base64") })),
});

/** Speaks `/v1/images/generations` on loopback. A test may replace `answer`. */
export async function useImageServer() {
  const png = await picture();
  const standIn = { url: "", requests: [], answer: null };
  const server = createServer(async (request, response) => {
    const body = request.method === "POST" ? await json(request) : undefined;
    standIn.requests.push({ path: request.url, body });
    const answer = await standIn.answer(body, response);
    response.end(Buffer.isBuffer(answer) ? answer : JSON.stringify(answer));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  standIn.url = `http://127.0.0.1:${server.address().port}`;
  beforeEach(() => {
    standIn.requests = [];
    standIn.answer = ({ n }) => answerWith(Array(n).fill(png));
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return standIn;
}
