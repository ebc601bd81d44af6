import { createHash } from "node:crypto";
import { File } from "expo-file-system";

import {
  refusal,
  SERVER_URL,
  standInServer,
} from "@/__tests__/support/standInServer";

export const PART_SIZE = 4;

const sha256 = (text, encoding) =>
  createHash("sha256").update(text).digest(encoding);

/** The upload routes, with parts of four bytes. The browser tests use the real ones. */
export function standInUploads() {
  const versions = [];
  const server = standInServer({});
  const uploads = {
    server,
    versions,
    /** "number:part" for each part that reached the server. */
    sent: [],
    inFlight: 0,
    mostInFlight: 0,
    /** May throw, hang, or answer in the server's place. */
    intercept: async (_part, _options) => undefined,
    audioOf: (number) => Object.values(versions[number - 1].parts).join(""),
  };

  const missing = ({ sizeBytes, parts }) =>
    Array.from(
      { length: Math.ceil(sizeBytes / PART_SIZE) },
      (_, at) => at + 1,
    ).filter((part) => !parts[part]);

  server.routes["POST /projects/song/versions"] = (file) => {
    const known = versions.find(({ id }) => id === file.id);
    if (known) return [201, { ...known }];
    const number = versions.length + 1;
    const version = {
      ...file,
      projectId: "song",
      number,
      parts: {},
      uploadStatus: "uploading",
    };
    versions.push(version);
    const path = `/versions/${file.id}`;
    Object.assign(server.routes, {
      [`GET ${path}`]: () => [200, { ...version }],
      [`GET ${path}/parts`]: () => [
        200,
        {
          partSize: PART_SIZE,
          missing: missing(version),
          received: Object.entries(version.parts).map(([part, text]) => ({
            part: Number(part),
            sha256: sha256(text, "hex"),
          })),
        },
      ],
      [`POST ${path}/retry`]: ({ restart, ...other }) => {
        Object.assign(version, restart && { parts: {}, ...other });
        version.uploadStatus = missing(version).length ? "uploading" : "ready";
        return [200, { ...version }];
      },
      [`POST ${path}/discard`]: () => [204],
    });
    return [201, { ...version }];
  };

  async function receive(text, url, options) {
    const [, id, part] = /^\/versions\/(\w+)\/audio\?part=(\d+)$/.exec(
      url.replace(SERVER_URL, ""),
    );
    if (!server.reachable) throw new Error("Unable to upload");
    const intercepted = await uploads.intercept(Number(part), options);
    if (intercepted) return intercepted;
    const { headers } = options;
    if (headers.Authorization !== "Bearer secret")
      return refusal(401, "Sign in.");
    if (
      headers["Content-Type"] !== "application/octet-stream" ||
      headers["Content-Digest"] !== `sha-256=:${sha256(text, "base64")}:`
    ) {
      return refusal(422, "The part was changed on its way.");
    }
    const version = versions.find((one) => one.id === id);
    version.parts[part] = text;
    uploads.sent.push(`${version.number}:${part}`);
    if (missing(version).length === 0) version.uploadStatus = "ready";
    return [204];
  }

  jest
    .spyOn(File.prototype, "upload")
    .mockImplementation(async function (url, options) {
      uploads.mostInFlight = Math.max(uploads.mostInFlight, ++uploads.inFlight);
      try {
        const [status, body] = await receive(await this.text(), url, options);
        return { status, body: JSON.stringify(body) ?? "", headers: {} };
      } finally {
        uploads.inFlight--;
      }
    });
  return uploads;
}
