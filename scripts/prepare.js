import { build } from "./setup.js";

// `npm pack` and an install from git need the build. pnpm runs this script too,
// from inside that build's own install, where it must do nothing.
if (!process.env.npm_config_user_agent?.startsWith("pnpm/")) build();
