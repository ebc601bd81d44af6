import { build, runTypeScript } from "./setup.js";

build();
runTypeScript("scripts/test/main.ts");
