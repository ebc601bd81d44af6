import type { ReactElement } from "react";

import type { Version } from "@mixver/contract/versions";

import { CatalogSheet } from "./catalogSheet";

/** Offered when a version is marked Released. */
export function CatalogOffer({
  version,
  visible,
  onClose,
}: {
  version: Version;
  visible: boolean;
  onClose: () => void;
}): ReactElement | null {
  return visible ? (
    <CatalogSheet offer={{ title: version.project.title }} onClose={onClose} />
  ) : null;
}
