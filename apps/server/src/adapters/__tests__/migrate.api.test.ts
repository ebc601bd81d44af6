import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { afterEach, beforeEach, expect, test } from "vitest";

import { allRows } from "../../__tests__/allRows";
import { freshStorage } from "../../__tests__/storage";
import { readSettings } from "../../settings";
import { connect } from "../database/connection";
import { migrate } from "../database/migrate";
import { createLog } from "../log";

let storage;
let db;
let folder;

beforeEach(async () => {
  storage = await freshStorage({ s3Endpoint: "" });
  folder = storage.env.DATA_DIR;
  ({ db } = await connect(
    readSettings(storage.env, false),
    createLog("silent"),
  ));
  add(
    "20270101000000_songs.sql",
    "-- A note;\r\nCREATE TABLE songs (\r\n  title TEXT\r\n);\r\nINSERT INTO songs VALUES ('a;b');\r\n",
  );
  await migrate(db, folder);
});

afterEach(async () => {
  await db.destroy();
  await storage.remove();
});

function add(name, script) {
  writeFileSync(join(folder, name), script);
}

test("each file is applied once, in order", async () => {
  add("20270103000000_fill.sql", "UPDATE songs SET plays = plays + 1;");
  add(
    "20270102000000_plays.sql",
    "ALTER TABLE songs ADD plays BIGINT DEFAULT 5000000000;",
  );
  await Promise.all([migrate(db, folder), migrate(db, folder)]);
  const { rows } = await sql`select * from songs`.execute(db);
  expect(rows).toEqual([{ title: "a;b", plays: 5_000_000_001 }]);
});

test("a file that fails changes nothing", async () => {
  const before = await allRows(db);
  add("20270102000000_bad.sql", "DELETE FROM songs;\nNOT SQL;");
  await expect(migrate(db, folder)).rejects.toThrow(/syntax/);
  expect(await allRows(db)).toEqual(before);
});

test("a database from a newer release is refused", async () => {
  rmSync(join(folder, "20270101000000_songs.sql"));
  await expect(migrate(db, folder)).rejects.toThrow("newer release");
});
