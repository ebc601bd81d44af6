import { rmSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { build } from "esbuild";

const here = import.meta.dirname;
const dist = join(here, "dist");
const require = createRequire(import.meta.url);

rmSync(dist, { recursive: true, force: true });

await build({
  absWorkingDir: here,
  entryPoints: {
    main: "src/main.ts",
    wasmFfmpeg: "src/adapters/decoder/wasmFfmpeg.js",
  },
  outdir: dist,
  bundle: true,
  // What is imported on demand, such as the S3 client, loads only when used.
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20.19",
  // The installed package depends on these and on nothing else.
  external: Object.keys(require("../../package.json").dependencies),
  banner: {
    // Bundled CommonJS packages need require() for Node's own modules.
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
  },
  logLevel: "warning",
});
