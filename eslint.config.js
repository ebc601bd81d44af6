import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = [
  "**/__tests__/**",
  "**/__mocks__/**",
  "**/native-tests/**",
  "e2e/**",
];
const APPS = ["mobile", "listen", "server"];

// Calls go down this list; the folders of one row are the ways in.
const SERVER_LAYERS = [
  ["routes", "jobs", "realtime", "commands"],
  ["services"],
  ["repos"],
  ["adapters"],
];

const noOtherApp = {
  regex: `^@mixver/(${APPS.join("|")})(/|$)|^(\\.\\./)+(apps/)?(${APPS.join("|")})/`,
  message: "Apps never import each other, and packages never import apps.",
};
const noTestkit = {
  regex: "^@mixver/testkit",
  message: "The test kit is for tests and benchmarks.",
};

function forbid(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [noOtherApp, noTestkit, ...patterns] },
      ],
    },
  };
}

function folders(names, message) {
  return { regex: `^(\\.\\./)+(${names.join("|")})(/|$)`, message };
}

const serverBoundaries = SERVER_LAYERS.flatMap((layer, depth) =>
  layer.map((folder) =>
    forbid(
      [`apps/server/src/${folder}/**`],
      depth === 0
        ? folders(
            [...layer.filter((other) => other !== folder), "repos"],
            "A way in calls services, not repositories or another way in.",
          )
        : folders(
            SERVER_LAYERS.slice(0, depth).flat(),
            "Calls only go down: routes, services, repos, adapters.",
          ),
    ),
  ),
);

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/test-results",
    "apps/mobile/{android,ios}",
  ]),
  js.configs.recommended,
  {
    files: ["apps/mobile/**"],
    extends: [expo],
    rules: {
      // tsc and Metro resolve imports, and know the platform twins.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // Metro loads fonts and pictures with require().
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["\\.(png|ttf)$"] },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  forbid(["apps/**", "packages/{audio,contract,theme}/**"]),
  forbid(["packages/{audio,contract,theme}/src/**"], {
    regex: "^(node:|react|expo)",
    message: "These packages run on the server, the phone and the web alike.",
  }),
  serverBoundaries,
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    ignores: ["**/*.web.{ts,tsx}", ...TESTS],
    rules: {
      "no-restricted-globals": [
        "error",
        ...["document", "window", "localStorage", "navigator"].map((name) => ({
          name,
          message: "Browser-only code belongs in a .web twin in lib/device.",
        })),
      ],
    },
  },
);
