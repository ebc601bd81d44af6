import { useState, type ReactElement } from "react";
import { ValidationError } from "yup";

import {
  defaultLabel,
  STAGES,
  type Stage,
  type Version,
} from "@mixver/contract/versions";

import { CatalogOffer } from "@/components/catalog/catalogOffer";
import { Section } from "@/components/ui/section";
import { Segments } from "@/components/ui/segments";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/lib/api/connection";
import { changeStage } from "@/lib/versions/actions";
import { patchOf, useDrafts } from "@/lib/versions/drafts";
import { useOutbox } from "@/stores/outbox";
import { DraftInput } from "./draftInput";

const FEWEST_LINES = 4;
const MOST_LINES = 16;

const linesFor = (text: string): number =>
  Math.max(FEWEST_LINES, Math.min(text.split("\n").length + 1, MOST_LINES));

function SaveState({ versionId }: { versionId: string }): ReactElement {
  const online = useOnline();
  const unsaved = Object.values(useDrafts(({ drafts }) => drafts)).flatMap(
    (draft) =>
      draft?.version.id === versionId && draft.text !== draft.base ? draft : [],
  );
  const isQueued = useOutbox(({ waiting }) =>
    waiting.some(({ request }) => request.url === `/versions/${versionId}`),
  );
  const isUnfit = unsaved.map(patchOf).some(ValidationError.isError);
  const pending = online ? "Saving…" : "Kept on this device";
  return (
    <Text variant="small" tone={isUnfit ? "danger" : "muted"}>
      {isUnfit
        ? "Not saved"
        : unsaved.length > 0 || isQueued
          ? pending
          : "Saved"}
    </Text>
  );
}

export function VersionFields({ version }: { version: Version }): ReactElement {
  const [offersCatalog, setOffersCatalog] = useState(false);
  const choose = async (stage: Stage): Promise<void> => {
    await changeStage(version, stage);
    setOffersCatalog(stage === "Released");
  };
  return (
    <Section title="Details" action={<SaveState versionId={version.id} />}>
      <Segments
        label="Stage"
        options={STAGES}
        value={version.stage}
        onChange={choose}
      />
      <DraftInput
        version={version}
        field="label"
        label="Label"
        placeholder={defaultLabel(version.number)}
        returnKeyType="done"
      />
      <DraftInput
        version={version}
        field="changeLog"
        label="Change log"
        placeholder="What changed? The first line shows in the history."
        multiline
        numberOfLines={linesFor(version.changeLog)}
      />
      <DraftInput
        version={version}
        field="notes"
        label="Notes"
        placeholder="Only you can see these."
        multiline
        numberOfLines={linesFor(version.notes)}
      />
      <CatalogOffer
        version={version}
        visible={offersCatalog}
        onClose={() => setOffersCatalog(false)}
      />
    </Section>
  );
}
