const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const { mkdirSync, mkdtempSync, readFileSync, rmSync } = require("node:fs");
const { join } = require("node:path");
const { test } = require("node:test");

const APP = join(module.path, "..");
const HERMES_MAGIC = "c61fbc03c103191f";

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle exports as Hermes bytecode`, (context) => {
    // Expo refuses an output folder outside the project.
    mkdirSync(join(APP, ".expo"), { recursive: true });
    const folder = mkdtempSync(join(APP, ".expo", "export-"));
    context.after(() => rmSync(folder, { recursive: true, force: true }));

    execFileSync(
      process.execPath,
      [
        require.resolve("expo/bin/cli"),
        "export",
        `--platform=${platform}`,
        `--output-dir=${folder}`,
        "--max-workers=2",
      ],
      { cwd: APP, stdio: "pipe" },
    );

    const { fileMetadata } = JSON.parse(
      readFileSync(join(folder, "metadata.json")),
    );
    const bundle = readFileSync(join(folder, fileMetadata[platform].bundle));
    assert.equal(bundle.toString("hex", 0, 8), HERMES_MAGIC);
    assert.ok(
      bundle.includes("Upload your first mix"),
      "the app's screens are in it",
    );
  });
}
