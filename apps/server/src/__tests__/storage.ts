import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export interface TestStorage {
  /** The settings that name it. */
  env: Record<string, string>;
  remove(): Promise<void>;
}

async function freshDatabase(adminUrl: string): Promise<TestStorage> {
  const { default: pg } = await import("pg");
  async function administer(statement: string) {
    const client = new pg.Client(adminUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  return {
    env: { DATABASE_URL: new URL(`/${name}`, adminUrl).href },
    remove: () => administer(`drop database ${name} with (force)`),
  };
}

async function freshBucket(endpoint: string): Promise<TestStorage> {
  const { S3 } = await import("@aws-sdk/client-s3");
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true";
  const s3 = new S3({ endpoint, forcePathStyle: true });
  const Bucket = `test-${randomUUID()}`;
  await s3.createBucket({ Bucket });
  const credentials = Object.entries(process.env).filter(([name]) =>
    name.startsWith("AWS_"),
  );
  return {
    env: {
      ...Object.fromEntries(credentials),
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
    },
    async remove() {
      const { Contents = [] } = await s3.listObjectsV2({ Bucket });
      for (const { Key } of Contents) await s3.deleteObject({ Bucket, Key });
      s3.destroy();
    },
  };
}

/**
 * An empty data folder, with a new PostgreSQL database and S3 bucket when
 * TEST_DATABASE_URL and TEST_S3_ENDPOINT say where to make them.
 */
export async function freshStorage({
  databaseUrl = process.env.TEST_DATABASE_URL,
  s3Endpoint = process.env.TEST_S3_ENDPOINT,
} = {}): Promise<TestStorage> {
  const dataDir = mkdtempSync(join(tmpdir(), "mixver-"));
  const services = await Promise.all([
    ...(databaseUrl ? [freshDatabase(databaseUrl)] : []),
    ...(s3Endpoint ? [freshBucket(s3Endpoint)] : []),
  ]);
  return {
    env: Object.assign(
      { DATA_DIR: dataDir },
      ...services.map(({ env }) => env),
    ),
    async remove() {
      await Promise.all(services.map((service) => service.remove()));
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
