packages:
  - apps/*
  - packages/*
  - bench
  - e2e
  - scripts

# Metro and the native build tools expect a flat node_modules.
nodeLinker: hoisted

onlyBuiltDependencies:
  - better-sqlite3

# These ship their binaries as packages and need no install script.
ignoredBuiltDependencies:
  - "@parcel/watcher"
  - esbuild

peerDependencyRules:
  allowedVersions:
    jest-watch-typeahead>jest: "29"
