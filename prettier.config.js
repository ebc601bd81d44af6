export default {
  plugins: [
    "@ianvs/prettier-plugin-sort-imports",
    "prettier-plugin-tailwindcss",
  ],
  importOrder: [
    "<BUILTIN_MODULES>",
    "^react(-native)?$",
    "^expo",
    "<THIRD_PARTY_MODULES>",
    "",
    "^@mixver/",
    "",
    "^@/",
    "^[.]",
  ],
  importOrderTypeScriptVersion: "6.0.0",
  tailwindConfig: "./apps/mobile/tailwind.config.js",
  tailwindFunctions: ["cva", "mergeClasses"],
};
