import { readFileSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, expect, it } from "vitest";

import { CORPUS, manifest } from "../../__tests__/corpus";
import { useTestServer } from "../../__tests__/harness";
import { skipEncoding } from "../../services/versions/__tests__/support";
import { measureOverHttp } from "./measureOverHttp";

const server = useTestServer();
let account;
let project;
beforeAll(async () => {
  skipEncoding(server.ctx);
  account = await server.signUp();
  project = await account.createProject();
});

const near = (level) =>
  level === "-inf"
    ? null
    : expect.toSatisfy(
        (actual) => actual !== null && Math.abs(actual - level) <= 0.05,
      );

it.each(manifest.filter(({ file }) => !file.startsWith("reject-")))(
  "Master Check agrees on $file",
  async ({ file, integrated_lufs, sample_peak_dbfs }) => {
    const { id } = await account.upload(
      project.id,
      readFileSync(join(CORPUS, file)),
      file,
    );
    expect(await measureOverHttp(account, id)).toMatchObject({
      integratedLufs: near(integrated_lufs),
      peakDbfs: near(sample_peak_dbfs),
    });
  },
);
