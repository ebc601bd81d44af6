import { startPostgres } from "@mixver/testkit/postgres";
import { startS3 } from "@mixver/testkit/s3";

import { needs, type Need } from "./needs";
import {
  command,
  jest,
  nodeTest,
  playwright,
  vitest,
  type Outcome,
} from "./runners";

export interface Suite {
  name: string;
  needs?: Need[];
  run(): Promise<Outcome>;
}

const TYPED_FOLDERS = [
  "apps/listen",
  "apps/mobile",
  "apps/server",
  "bench",
  "packages/audio",
  "packages/contract",
  "packages/testkit",
  "packages/theme",
  "scripts",
];

async function onPostgresAndS3(project: string): Promise<Outcome> {
  const [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
  try {
    return await vitest(project, {
      TEST_DATABASE_URL: postgres.url,
      TEST_S3_ENDPOINT: s3.endpoint,
      ...s3.credentials,
    });
  } finally {
    await Promise.all([postgres.stop(), s3.stop()]);
  }
}

const {
  chromium,
  corpus,
  dbus,
  ffmpeg,
  git,
  playerctl,
  postgres,
  rclone,
  strace,
} = needs;

/** Longest first, so that no core is left idle at the end. */
export const suites: Suite[] = [
  ...["1/2", "2/2"].map((shard) => ({
    name: `browser:${shard}`,
    needs: [chromium],
    run: () => playwright("browser", `--shard=${shard}`),
  })),
  {
    name: "native:export",
    run: () => nodeTest("apps/mobile/native-tests/export.test.js"),
  },
  { name: "package", needs: [git], run: () => vitest("package") },
  {
    name: "api:postgres-s3",
    needs: [postgres, rclone],
    run: () => onPostgresAndS3("api"),
  },
  { name: "api:sqlite-disk", run: () => vitest("api") },
  { name: "process", run: () => vitest("process") },
  { name: "jest:ios", run: () => jest("ios") },
  { name: "jest:android", run: () => jest("android") },
  {
    name: "mpris",
    needs: [chromium, dbus, playerctl],
    run: () => playwright("mpris"),
  },
  { name: "eslint", run: () => command(["eslint", "--max-warnings=0", "."]) },
  {
    name: "cluster",
    needs: [postgres, rclone],
    run: () => onPostgresAndS3("cluster"),
  },
  {
    name: "corpus:server",
    needs: [corpus, ffmpeg],
    run: () => vitest("corpus"),
  },
  {
    name: "corpus:browser",
    needs: [corpus, chromium],
    run: () => playwright("corpus"),
  },
  { name: "unit", run: () => vitest("unit") },
  { name: "ffmpeg", needs: [ffmpeg], run: () => vitest("ffmpeg") },
  { name: "prettier", run: () => command(["prettier", "--check", "."]) },
  ...TYPED_FOLDERS.map((folder) => ({
    name: `tsc:${folder}`,
    run: () => command(["tsc"], { folder }),
  })),
  {
    name: "native:prebuild",
    run: () => nodeTest("apps/mobile/native-tests/prebuild.test.js"),
  },
  { name: "strace", needs: [strace], run: () => vitest("strace") },
];
