import { build } from "./setup.js";

build();

// npm moves to the checkout, but `backup DIR` means the caller's folder.
process.chdir(process.env.INIT_CWD ?? ".");
process.argv.push("--local");
await import(new URL("../apps/server/dist/main.js", import.meta.url).href);
