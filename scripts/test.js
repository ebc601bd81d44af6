import { install, runTypeScript } from "./setup.js";

install();
runTypeScript("scripts/test/main.ts");
