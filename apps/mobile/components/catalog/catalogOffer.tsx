import type { Version } from "@mixver/contract/versions";

export function CatalogOffer(_props: {
  version: Version;
  visible: boolean;
  onClose: () => void;
}): null {
  return null;
}
